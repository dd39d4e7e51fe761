import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { InteractionManager, StyleSheet, View } from 'react-native';
import { App } from '../src/App';
import { getDirection, resolveLanguage } from '../src/i18n/language';
import type { AppRuntime } from '../src/runtime';
import { createSceneControls } from './createSceneControls';
import { getLanguageTag, openDataSet } from './openDataSet';
import { parseParameters } from './parameters';
import { InjectedError } from './services/faults';

declare module 'react-native' {
  interface ViewProps {
    /** react-native-web mirrors start and end styles below a View that has it. */
    dir?: 'ltr' | 'rtl';
  }
}

const INTERACTION_DEADLINE_MS = 50;

export async function startPreview(): Promise<void> {
  // Without a deadline, react-native-web mounts a list's further rows in an idle
  // callback, which headless Chromium can withhold. A phone uses a timer.
  InteractionManager.setDeadline(INTERACTION_DEADLINE_MS);
  const parameters = parseParameters(window.location.search);
  const language = resolveLanguage(getLanguageTag(parameters));
  const direction = getDirection(language);
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
  const dataSet = await openDataSet(parameters);

  const container = document.createElement('div');
  container.id = 'root';
  document.body.prepend(container);
  const root = createRoot(container, { onCaughtError: logUnlessInjected });

  function mountApp(runtime: AppRuntime) {
    flushSync(() => root.render(null));
    root.render(
      <View dir={direction} style={styles.root}>
        <App runtime={runtime} />
      </View>,
    );
  }

  window.sceneControls = createSceneControls(mountApp);
  mountApp(dataSet.runtime);
}

function logUnlessInjected(error: unknown): void {
  if (!(error instanceof InjectedError)) {
    console.error(error);
  }
}

const styles = StyleSheet.create({ root: { flex: 1 } });
