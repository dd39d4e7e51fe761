import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describePersonDeletion } from '../../components/person/describePersonDeletion';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import type { LinkedProject } from '../../domain/directory';
import type { Person } from '../../domain/entities';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeletePerson } from '../../hooks/usePeople';
import { isolateText } from '../../i18n/bidi';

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
  const deletion = useConfirmation(useDeletePerson(person.id), onDeleted);

  return (
    <View>
      <Button
        variant="destructiveOutline"
        icon="trash-outline"
        label={t('people.delete.action')}
        onPress={() => deletion.openDialog()}
      />
      <ConfirmDialog
        {...deletion.dialog}
        destructive
        title={t('people.delete.title', { name: isolateText(person.name) })}
        message={describePersonDeletion(projects, t)}
        confirmLabel={t('common.actions.delete')}
      />
    </View>
  );
}
