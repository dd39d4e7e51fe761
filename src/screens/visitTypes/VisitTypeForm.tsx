import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { ChecklistEditor } from '../../components/checklistEditor/ChecklistEditor';
import { Button } from '../../components/ui/Button';
import { DiscardDialog } from '../../components/ui/DiscardDialog';
import { Footer } from '../../components/ui/Footer';
import { FormTextField } from '../../components/ui/FormTextField';
import { InlineError } from '../../components/ui/InlineError';
import { SectionHeader } from '../../components/ui/SectionHeader';
import type {
  VisitTypeContent,
  VisitTypeDetail,
} from '../../domain/visitTypes';
import { itemLabelInputSchema } from '../../domain/visitInput';
import { visitTypeInputSchema } from '../../domain/visitTypes';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNewItemField } from '../../hooks/useNewItemField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveVisitType, useStartVisit } from '../../hooks/useVisitTypes';
import { describeError } from '../../i18n/describeError';
import { useDraftItems } from './useDraftItems';
import { VisitTypeRemoval } from './VisitTypeRemoval';

interface VisitTypeFormProps {
  /** Absent for a new type. */
  visitType?: VisitTypeDetail;
  /** The visit that saving starts. */
  firstVisit?: { projectId: string; carriesOverIssues: boolean };
}

export function VisitTypeForm({ visitType, firstVisit }: VisitTypeFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveType = useSaveVisitType({ refetchType: 'none' });
  const startVisit = useStartVisit();
  // Chosen once, so that saving again after a failed visit adds no second type.
  const [id] = useState(() => visitType?.id ?? createUuid());
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useSchemaForm(visitTypeInputSchema, {
    name: visitType?.name ?? '',
  });
  const draft = useDraftItems(visitType?.items ?? []);
  const newItem = useNewItemField(draft.labels.length);
  const leaveGuard = useLeaveGuard(
    form.formState.isDirty || draft.isDirty || newItem.hasText,
  );

  function addItem() {
    const label = newItem.parseLabel();
    if (label !== null) {
      draft.addItem(label);
      newItem.setText('');
    }
  }

  async function storeAndLeave(content: VisitTypeContent) {
    await saveType.mutateAsync({ id, ...content });
    const visitId =
      firstVisit &&
      (await startVisit.mutateAsync({ ...firstVisit, visitTypeId: id }));
    leaveGuard.allowLeaving();
    navigation.dispatch(
      visitId
        ? StackActions.replace('VisitDetail', { visitId })
        : StackActions.pop(),
    );
  }

  async function submitForm({ name }: { name: string }) {
    const typedLabels = newItem.hasText
      ? [...draft.labels, newItem.parseLabel()]
      : draft.labels;
    const labels = itemLabelInputSchema.array().safeParse(typedLabels);
    setErrorMessage(
      labels.success ? undefined : t('visitTypes.editor.invalidItems'),
    );
    if (labels.success) {
      await storeAndLeave({ name, labels: labels.data }).catch(error =>
        setErrorMessage(describeError(error, t)),
      );
    }
  }

  return (
    <>
      <ChecklistEditor
        {...draft.editorProps}
        emptyMessage={t('visitTypes.editor.emptyChecklist')}
        newItemField={newItem.fieldProps}
        onAdd={addItem}
        before={
          <>
            <FormTextField
              required
              control={form.control}
              name="name"
              label={t('visitTypes.editor.name')}
              placeholder={t('visitTypes.editor.namePlaceholder')}
              autoFocus={!visitType}
              onNext={newItem.focusInput}
            />
            <SectionHeader
              title={t('visitTypes.editor.checklist')}
              detail={draft.labels.length || undefined}
            />
          </>
        }
        after={
          visitType && (
            <VisitTypeRemoval
              visitType={visitType}
              onDeleted={leaveGuard.leaveScreen}
            />
          )
        }
        footer={
          <Footer notice={<InlineError message={errorMessage} />}>
            <Button
              icon="checkmark"
              label={t(
                firstVisit
                  ? 'visitTypes.editor.saveAndStart'
                  : 'common.actions.save',
              )}
              busy={form.formState.isSubmitting}
              onPress={form.handleSubmit(submitForm)}
            />
          </Footer>
        }
      />
      <DiscardDialog {...leaveGuard.dialog} />
    </>
  );
}
