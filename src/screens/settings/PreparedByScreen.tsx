import { Screen } from '../../components/ui/Screen';

export function PreparedByScreen() {
  return <Screen />;
}
