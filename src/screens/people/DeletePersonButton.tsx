import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describePersonDeletion } from '../../components/person/describePersonDeletion';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import type { LinkedProject } from '../../domain/directory';
import type { Person } from '../../domain/entities';
import { useDeletePerson } from '../../hooks/usePeople';
import { isolateText } from '../../i18n/bidi';
import { describeError } from '../../i18n/describeError';

interface DeletePersonButtonProps {
  person: Person;
  projects: readonly LinkedProject[];
  /** Called once the confirmation has closed, so it may remove the screen. */
  onDeleted: () => void;
}

export function DeletePersonButton({
  person,
  projects,
  onDeleted,
}: DeletePersonButtonProps) {
  const { t } = useTranslation();
  const deletePerson = useDeletePerson(person.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  return (
    <View>
      <Button
        variant="destructiveOutline"
        icon="trash-outline"
        label={t('people.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('people.delete.title', { name: isolateText(person.name) })}
        message={describePersonDeletion(projects, t)}
        confirmLabel={t('common.actions.delete')}
        busy={deletePerson.isPending}
        error={deletePerson.error && describeError(deletePerson.error, t)}
        onConfirm={() =>
          deletePerson.mutate(undefined, { onSuccess: closeDialog })
        }
        onClose={closeDialog}
        onClosed={deletePerson.isSuccess ? onDeleted : deletePerson.reset}
      />
    </View>
  );
}
