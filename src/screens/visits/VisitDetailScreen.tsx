import { Screen } from '../../components/ui/Screen';

export function VisitDetailScreen() {
  return <Screen />;
}
