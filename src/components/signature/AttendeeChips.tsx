import { useTranslation } from 'react-i18next';
import type { LinkedPerson } from '../../domain/summaries';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface AttendeeChipsProps {
  people: readonly LinkedPerson[];
  selectedId: string | null;
  onSelect: (person: LinkedPerson) => void;
  onOpenDirectory: () => void;
}

export function AttendeeChips({
  people,
  selectedId,
  onSelect,
  onOpenDirectory,
}: AttendeeChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {people.map(person => (
        <Chip
          key={person.id}
          label={person.name}
          selected={person.id === selectedId}
          icon={person.id === selectedId ? 'checkmark' : undefined}
          onPress={() => onSelect(person)}
        />
      ))}
      <Chip
        label={t('signatures.directory')}
        icon="people-outline"
        onPress={onOpenDirectory}
      />
    </ChipRow>
  );
}
