// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createAppRuntime } from './src/runtime';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerBackgroundCheck } from './src/usecases/reminders/registerBackgroundCheck';

// Android can run the headless task and remount the app in one process, so they share a runtime.
const runtime = createAppRuntime(createNativeServices());

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundCheck(runtime);
