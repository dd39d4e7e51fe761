import { Screen } from '../../components/ui/Screen';

export function VisitTypeEditScreen() {
  return <Screen />;
}
