import { Screen } from '../../components/ui/Screen';

export function PeopleScreen() {
  return <Screen />;
}
