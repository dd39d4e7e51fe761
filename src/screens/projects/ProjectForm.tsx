import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProjectInfoFields } from '../../components/project/ProjectInfoFields';
import { DiscardDialog } from '../../components/ui/DiscardDialog';
import { Divider } from '../../components/ui/Divider';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { SaveFooter } from '../../components/ui/SaveFooter';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import {
  createProjectInput,
  projectInputSchema,
} from '../../domain/projectInput';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { useSaveProject } from '../../hooks/useProject';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { StoredProject } from './DeleteProjectButton';
import { DeleteProjectButton } from './DeleteProjectButton';
import { ProjectLocationSection } from './ProjectLocationSection';

/** Without `stored`, it creates a project. */
export function ProjectForm({ stored }: { stored?: StoredProject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const promptForNotifications = useNotificationPrompt();
  const form = useSchemaForm(
    projectInputSchema,
    createProjectInput(stored?.project),
  );
  const { isDirty, errors } = form.formState;
  const leaveGuard = useLeaveGuard(isDirty);
  const saving = useSaveProject(stored?.project.id);

  function leaveAfterSave(projectId: string) {
    leaveGuard.allowLeaving();
    navigation.dispatch(
      stored
        ? StackActions.pop()
        : StackActions.replace('ProjectDetail', { projectId }),
    );
    promptForNotifications();
  }

  function leaveAfterDelete() {
    leaveGuard.allowLeaving();
    // This form and the project's screen under it, which a person's form may have opened.
    navigation.dispatch(StackActions.pop(2));
    showSnackbar({ message: t('projects.deletion.done') });
  }

  const submitForm = form.handleSubmit(fields =>
    saving.mutate(fields, { onSuccess: leaveAfterSave }),
  );

  const footer = (
    <SaveFooter
      mutation={saving}
      disabled={Object.keys(errors).length > 0}
      onSave={submitForm}
    />
  );

  return (
    <>
      <FormScrollView footer={footer}>
        <ProjectInfoFields form={form} autoFocus={!stored} />
        <ProjectLocationSection form={form} />
        {stored && (
          <>
            <Divider />
            <DeleteProjectButton {...stored} onDeleted={leaveAfterDelete} />
          </>
        )}
      </FormScrollView>
      <DiscardDialog {...leaveGuard.dialog} />
    </>
  );
}
