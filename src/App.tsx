import { AppFrame } from './components/AppFrame';
import { RuntimeProvider } from './context/RuntimeProvider';
import { AppNavigator } from './navigation/AppNavigator';
import type { AppRuntime } from './runtime';
import { ImportFlowProvider } from './screens/backup/ImportFlowProvider';
import { DatabaseGate } from './screens/recovery/DatabaseGate';
import { AppErrorBoundary } from './screens/recovery/errorBoundaries';

export function App({ runtime }: { runtime: AppRuntime }) {
  return (
    <RuntimeProvider runtime={runtime}>
      <AppFrame>
        <AppErrorBoundary>
          <ImportFlowProvider>
            <DatabaseGate>
              <AppNavigator />
            </DatabaseGate>
          </ImportFlowProvider>
        </AppErrorBoundary>
      </AppFrame>
    </RuntimeProvider>
  );
}
