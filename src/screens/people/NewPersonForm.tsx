import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PersonFields } from '../../components/person/PersonFields';
import { DiscardDialog } from '../../components/ui/DiscardDialog';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { SaveFooter } from '../../components/ui/SaveFooter';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import { StackHeader } from '../../components/ui/StackHeader';
import type { PersonInput } from '../../domain/personInput';
import {
  createPersonDraft,
  createPersonInputSchema,
  toPersonFormValues,
} from '../../domain/personInput';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useCreatePerson } from '../../hooks/usePeople';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { isolateText } from '../../i18n/bidi';
import type { StackParams } from '../../navigation/routes';

const inputSchema = createPersonInputSchema();

export function NewPersonForm({
  projectId,
  searchText,
  kind,
}: Omit<StackParams['PersonEdit'], 'personId'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const createPerson = useCreatePerson(projectId);
  const form = useSchemaForm(
    inputSchema,
    toPersonFormValues(createPersonDraft(searchText, kind)),
  );
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const isLinking = projectId !== undefined;

  function leaveAfterSave({ name }: PersonInput) {
    if (isLinking) {
      leaveGuard.allowLeaving();
      navigation.dispatch(StackActions.popTo('ProjectDetail', { projectId }));
    } else {
      // In a long directory, the new row may be far from the visible ones.
      showSnackbar({
        message: t('people.form.added', { name: isolateText(name) }),
      });
      leaveGuard.leaveScreen();
    }
  }

  const savePerson = form.handleSubmit(input =>
    createPerson.mutate(input, { onSuccess: () => leaveAfterSave(input) }),
  );

  return (
    <>
      <StackHeader
        title={t('people.form.newTitle')}
        onBack={navigation.goBack}
      />
      <FormScrollView
        footer={
          <SaveFooter
            label={t(
              isLinking ? 'people.form.saveAndLink' : 'common.actions.save',
            )}
            mutation={createPerson}
            onSave={savePerson}
          />
        }
      >
        <PersonFields autoFocus form={form} showRole={isLinking} />
      </FormScrollView>
      <DiscardDialog {...leaveGuard.dialog} />
    </>
  );
}
