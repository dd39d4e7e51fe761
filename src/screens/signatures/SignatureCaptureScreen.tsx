import { Screen } from '../../components/ui/Screen';

export function SignatureCaptureScreen() {
  return <Screen />;
}
