import { Screen } from '../../components/ui/Screen';

export function ProjectEditScreen() {
  return <Screen />;
}
