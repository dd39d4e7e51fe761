import { Screen } from '../../components/ui/Screen';

export function PersonEditScreen() {
  return <Screen />;
}
