import { Screen } from '../../components/ui/Screen';

export function OpenIssuesScreen() {
  return <Screen />;
}
