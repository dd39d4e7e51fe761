import { Screen } from '../../components/ui/Screen';

export function LinkPersonScreen() {
  return <Screen />;
}
