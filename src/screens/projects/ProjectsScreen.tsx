import { Screen } from '../../components/ui/Screen';

export function ProjectsScreen() {
  return <Screen />;
}
