import { Screen } from '../../components/ui/Screen';

export function ProjectDetailScreen() {
  return <Screen />;
}
