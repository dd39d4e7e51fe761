import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { App } from '../src/App';
import { getDirection, resolveLanguage } from '../src/i18n/language';
import { createAppRuntime } from '../src/runtime';
import { seedData } from './data/seedData';
import { parseParameters } from './parameters';
import { createClock } from './services/clock';
import { createBrowserServices } from './services/createBrowserServices';
import { openBlobStore } from './storage/blobStore';
import { openLinkedBlobStore } from './storage/linkedBlobStore';

declare module 'react-native' {
  interface ViewProps {
    /** react-native-web mirrors start and end styles below a View that has it. */
    dir?: 'ltr' | 'rtl';
  }
}

export async function startPreview(): Promise<void> {
  const parameters = parseParameters(window.location.search);
  const { data, locale: languageTag = navigator.language } = parameters;
  const language = resolveLanguage(languageTag);
  const direction = getDirection(language);
  document.documentElement.lang = language;
  document.documentElement.dir = direction;

  const clock = createClock(parameters.now);
  const cache = await caches.open(data === 'demo' ? `demo-${language}` : data);
  const blobStore = await openLinkedBlobStore(
    await openBlobStore(cache, clock),
  );
  const runtime = createAppRuntime(
    await createBrowserServices({ parameters, languageTag, blobStore, clock }),
  );
  if (data !== 'empty') {
    await seedData(runtime, blobStore, { dataName: data, language });
  }

  const container = document.createElement('div');
  container.id = 'root';
  document.body.prepend(container);
  createRoot(container).render(
    <View dir={direction} style={styles.root}>
      <App runtime={runtime} />
    </View>,
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
