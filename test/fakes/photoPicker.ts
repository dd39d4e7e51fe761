import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import type { Clock } from '../../src/services/clock';
import type {
  PhotoPicker,
  PhotoPickResult,
} from '../../src/services/photoPicker';
import type { FakeFileStore } from './fileStore';
import type { Outcome } from './outcome';
import { settleOutcome } from './outcome';

const FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** The bytes of one image or of several, or a result without images. */
type PhotoOutcome = Outcome<
  Uint8Array | Uint8Array[] | 'cancelled' | 'denied' | 'unavailable'
>;

export function createFakePhotoPicker(fileStore: FakeFileStore, clock: Clock) {
  async function resolveOutcome(): Promise<PhotoPickResult> {
    const outcome = await settleOutcome(photoPicker.outcome);
    if (typeof outcome === 'string') {
      return { status: outcome };
    }
    const images = Array.isArray(outcome) ? outcome : [outcome];
    return {
      status: 'picked',
      paths: images.map(image => photoPicker.leaveCapture(image)),
    };
  }

  const photoPicker = {
    /** Like an older Android picker, the gallery returns every image whatever `maxCount` is. */
    outcome: 'cancelled' as PhotoOutcome,
    calls: [] as Array<{ source: 'camera' | 'gallery'; maxCount?: number }>,

    /** Writes a temporary file, as the camera does even after Android has killed the app. */
    leaveCapture(image: Uint8Array, modifiedAt = clock.getNow()): string {
      const path = `${fileStore.cacheDirectory}/${FILE_PREFIX}${randomUUID()}.jpg`;
      const modifiedAtSeconds = modifiedAt.getTime() / 1000;
      fs.writeFileSync(path, image);
      fs.utimesSync(path, modifiedAtSeconds, modifiedAtSeconds);
      return path;
    },

    takePhoto() {
      photoPicker.calls.push({ source: 'camera' });
      return resolveOutcome();
    },
    pickPhotos(maxCount: number) {
      photoPicker.calls.push({ source: 'gallery', maxCount });
      return resolveOutcome();
    },
    async listTemporaryFiles() {
      const entries = await fileStore.listDirectory(fileStore.cacheDirectory);
      return entries.filter(({ name }) => name.startsWith(FILE_PREFIX));
    },
  };
  return photoPicker satisfies PhotoPicker;
}
