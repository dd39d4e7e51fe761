import type { AppRuntime } from '../src/runtime';
import { createAppRuntime } from '../src/runtime';
import { getLanguageTag, openDataSet } from './openDataSet';
import { parseParameters } from './parameters';
import type { SceneControls } from './sceneControls';
import { createClock } from './services/clock';
import { createBrowserServices } from './services/createBrowserServices';
import type { Fault } from './services/faults';
import { injectFaults } from './services/faults';
import type { BlobStore } from './storage/blobStore';
import { createScratchBlobStore } from './storage/scratchBlobStore';

/** `mountApp` replaces the running app. */
export function createSceneControls(
  mountApp: (runtime: AppRuntime) => void,
): SceneControls {
  const blobStores = new Map<string, BlobStore>();
  let runtime: AppRuntime | undefined;
  let activeFaults = new Set<Fault>();

  return {
    async startScene({ queryString, statements, faults }) {
      const parameters = parseParameters(queryString);
      const blobStore =
        blobStores.get(parameters.data) ??
        (await openDataSet(parameters)).blobStore;
      blobStores.set(parameters.data, blobStore);

      const clock = createClock(parameters.now);
      const services = await createBrowserServices({
        parameters,
        languageTag: getLanguageTag(parameters),
        blobStore: createScratchBlobStore(blobStore, clock),
        clock,
      });
      activeFaults = new Set();
      runtime = createAppRuntime(injectFaults(services, activeFaults));
      for (const statement of statements) {
        await runtime.database.execute(statement);
      }
      // The app opens the database itself, as at any launch.
      await runtime.database.close();
      faults.forEach(fault => activeFaults.add(fault));
      mountApp(runtime);
    },
    addFault(fault) {
      activeFaults.add(fault);
    },
    async waitForThumbnails() {
      if (!activeFaults.has('stalledResize')) {
        await runtime?.resizeLock.waitForUnlock();
      }
    },
    async executeSql(statement) {
      await runtime?.database.execute(statement);
    },
  };
}
