import { Screen } from '../../components/ui/Screen';

export function VisitTypesScreen() {
  return <Screen />;
}
