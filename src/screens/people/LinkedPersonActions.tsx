import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedPersonSheet } from '../../components/person/LinkedPersonSheet';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import type { OverlayProps } from '../../components/ui/Overlay';
import type { LinkedPerson } from '../../domain/summaries';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useUnlinkPerson, useUpdateRole } from '../../hooks/useProjectPeople';
import { isolateText } from '../../i18n/bidi';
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
  const unlinking = useConfirmation(useUnlinkPerson(projectId));
  const [isEditingRole, setIsEditingRole] = useState(false);
  const personId = person.id;

  return (
    <>
      <LinkedPersonSheet
        {...sheetProps}
        person={person}
        onContact={openContact}
        onEditRole={() => setIsEditingRole(true)}
        onEditPerson={() => navigation.navigate('PersonEdit', { personId })}
        onUnlink={() => unlinking.openDialog(personId)}
      />
      <RoleDialog
        visible={isEditingRole}
        personName={person.name}
        initialRole={person.role}
        confirmLabel={t('common.actions.save')}
        onSave={role => updateRole.mutateAsync({ projectId, personId, role })}
        onClose={() => setIsEditingRole(false)}
      />
      <ConfirmDialog
        {...unlinking.dialog}
        destructive
        title={t('people.unlink.title', { name: isolateText(person.name) })}
        message={t('people.unlink.message')}
        confirmLabel={t('people.unlink.action')}
      />
    </>
  );
}
