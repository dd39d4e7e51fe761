import { resolveLanguage } from '../src/i18n/language';
import type { AppRuntime } from '../src/runtime';
import { createAppRuntime } from '../src/runtime';
import { seedData } from './data/seedData';
import type { PreviewParameters } from './parameters';
import { createClock } from './services/clock';
import { createBrowserServices } from './services/createBrowserServices';
import type { BlobStore } from './storage/blobStore';
import { openBlobStore } from './storage/blobStore';
import { openLinkedBlobStore } from './storage/linkedBlobStore';

export function getLanguageTag({ locale }: PreviewParameters): string {
  return locale ?? navigator.language;
}

/** Opens the stored copy that `parameters` select, and seeds it on first use. */
export async function openDataSet(
  parameters: PreviewParameters,
): Promise<{ runtime: AppRuntime; blobStore: BlobStore }> {
  const { data } = parameters;
  const languageTag = getLanguageTag(parameters);
  const language = resolveLanguage(languageTag);
  const clock = createClock(parameters.now);
  const isTranslated = data === 'demo' || data === 'long';
  const cache = await caches.open(isTranslated ? `${data}-${language}` : data);
  const blobStore = await openLinkedBlobStore(
    await openBlobStore(cache, clock),
  );
  const runtime = createAppRuntime(
    await createBrowserServices({ parameters, languageTag, blobStore, clock }),
  );
  if (data !== 'empty') {
    await seedData(runtime, blobStore, { dataName: data, language });
  }
  return { runtime, blobStore };
}
