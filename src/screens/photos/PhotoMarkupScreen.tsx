import { Screen } from '../../components/ui/Screen';

export function PhotoMarkupScreen() {
  return <Screen />;
}
