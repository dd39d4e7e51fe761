import type { Person } from '../../domain/entities';

interface PersonPickerSheetProps {
  visible: boolean;
  onClose: () => void;
  onSelect: (person: Person) => void;
}

export function PersonPickerSheet(_props: PersonPickerSheetProps) {
  return null;
}
