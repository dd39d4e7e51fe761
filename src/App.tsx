import { Text } from 'react-native';
import { RuntimeProvider } from './context/RuntimeProvider';
import type { AppRuntime } from './runtime';

export function App({ runtime }: { runtime: AppRuntime }) {
  return (
    <RuntimeProvider runtime={runtime}>
      <Text>{runtime.i18n.t('common.appName')}</Text>
    </RuntimeProvider>
  );
}
