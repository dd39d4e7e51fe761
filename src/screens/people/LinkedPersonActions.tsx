import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedPersonSheet } from '../../components/person/LinkedPersonSheet';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import type { OverlayProps } from '../../components/ui/Overlay';
import type { LinkedPerson } from '../../domain/summaries';
import { useUnlinkPerson, useUpdateRole } from '../../hooks/useProjectPeople';
import { isolateText } from '../../i18n/bidi';
import { describeError } from '../../i18n/describeError';
import { RoleDialog } from './RoleDialog';
import { useContactOpener } from './useContactOpener';

interface LinkedPersonActionsProps extends OverlayProps {
  projectId: string;
  person: LinkedPerson;
}

/** The action sheet of a linked person, and the dialogs that it leads to. */
export function LinkedPersonActions({
  projectId,
  person,
  ...sheetProps
}: LinkedPersonActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openContact = useContactOpener();
  const updateRole = useUpdateRole();
  const unlinkPerson = useUnlinkPerson(projectId);
  const [dialog, setDialog] = useState<'role' | 'unlink' | null>(null);
  const closeDialog = () => setDialog(null);
  const personId = person.id;

  return (
    <>
      <LinkedPersonSheet
        {...sheetProps}
        person={person}
        onContact={openContact}
        onEditRole={() => setDialog('role')}
        onEditPerson={() => navigation.navigate('PersonEdit', { personId })}
        onUnlink={() => setDialog('unlink')}
      />
      <RoleDialog
        visible={dialog === 'role'}
        personName={person.name}
        initialRole={person.role}
        confirmLabel={t('common.actions.save')}
        onSave={role => updateRole.mutateAsync({ projectId, personId, role })}
        onClose={closeDialog}
      />
      <ConfirmDialog
        destructive
        visible={dialog === 'unlink'}
        title={t('people.unlink.title', { name: isolateText(person.name) })}
        message={t('people.unlink.message')}
        confirmLabel={t('people.unlink.action')}
        busy={unlinkPerson.isPending}
        error={unlinkPerson.error && describeError(unlinkPerson.error, t)}
        onConfirm={() =>
          unlinkPerson.mutate(personId, { onSuccess: closeDialog })
        }
        onClose={closeDialog}
        onClosed={unlinkPerson.reset}
      />
    </>
  );
}
