import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { roleInputSchema } from '../../domain/personInput';
import { describeError } from '../../i18n/describeError';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { FormTextField } from '../../components/ui/FormTextField';
import type { OverlayProps } from '../../components/ui/Overlay';

interface RoleDialogProps extends OverlayProps {
  personName: string;
  initialRole: string | null;
  confirmLabel: string;
  /** The dialog closes when it resolves, and shows the error when it rejects. */
  onSave: (role: string | null) => Promise<void>;
}

export function RoleDialog({
  personName,
  initialRole,
  onSave,
  ...dialogProps
}: RoleDialogProps) {
  const { t } = useTranslation();
  const { visible, onClose } = dialogProps;
  const { control, formState, handleSubmit, reset, setError } = useSchemaForm(
    roleInputSchema,
    { role: initialRole ?? '' },
  );

  useEffect(() => {
    if (visible) {
      reset({ role: initialRole ?? '' });
    }
  }, [visible, initialRole, reset]);

  const saveRole = handleSubmit(({ role }) =>
    onSave(role).then(onClose, error =>
      setError('root', { message: describeError(error, t) }),
    ),
  );

  return (
    <ConfirmDialog
      {...dialogProps}
      title={personName}
      busy={formState.isSubmitting}
      error={formState.errors.root?.message}
      onConfirm={saveRole}
    >
      <FormTextField
        autoFocus
        control={control}
        name="role"
        label={t('people.role.label')}
        hint={t('people.role.hint')}
        enterKeyHint="done"
        onSubmitEditing={() => void saveRole()}
      />
    </ConfirmDialog>
  );
}
