import { AppFrame } from './components/AppFrame';
import { RuntimeProvider } from './context/RuntimeProvider';
import { AppNavigator } from './navigation/AppNavigator';
import type { AppRuntime } from './runtime';
import { DatabaseGate } from './screens/recovery/DatabaseGate';

export function App({ runtime }: { runtime: AppRuntime }) {
  return (
    <RuntimeProvider runtime={runtime}>
      <AppFrame>
        <DatabaseGate>
          <AppNavigator />
        </DatabaseGate>
      </AppFrame>
    </RuntimeProvider>
  );
}
