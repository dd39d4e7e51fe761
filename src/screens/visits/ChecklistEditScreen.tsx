import { Screen } from '../../components/ui/Screen';

export function ChecklistEditScreen() {
  return <Screen />;
}
