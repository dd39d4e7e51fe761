import { countDaysWithoutVisit } from '../../src/domain/staleness';
import type { Language } from '../../src/i18n/language';
import { replaceRecordSet } from '../../src/repositories/recordSet';
import type { AppRuntime } from '../../src/runtime';
import { getMediaDirectory } from '../../src/usecases/media/mediaDirectory';
import { encodeImage } from '../encodeImage';
import type { BlobStore } from '../storage/blobStore';
import { createDemoSet } from './createDemoSet';
import { createLargeSet } from './createLargeSet';
import { createLongTextSet } from './createLongTextSet';
import type { Picture } from './pictures/svg';
import { formatSvg } from './pictures/svg';
import type { SeedSet } from './seedSet';

const SEEDED_KEY = '/flags/seeded';

/** Seeds a stored copy once. An interrupted run starts again on the next load. */
export async function seedData(
  runtime: AppRuntime,
  blobStore: BlobStore,
  {
    dataName,
    language,
  }: { dataName: 'demo' | 'long' | 'large'; language: Language },
): Promise<void> {
  if (blobStore.hasKey(SEEDED_KEY)) {
    return;
  }
  const { clock } = runtime.services;
  const now = clock.getNow();
  const seedSet = {
    demo: () => createDemoSet(language, clock),
    long: () => createLongTextSet(language, clock),
    large: () => createLargeSet(now),
  }[dataName]();
  const { projects, settings } = seedSet.records;
  // Otherwise a notification would cover the first screen.
  settings.notifiedProjectIds = projects
    .filter(project => project.status === 'active')
    .filter(
      project => countDaysWithoutVisit(project, now) >= settings.staleDays,
    )
    .map(project => project.id);

  await storePictures(runtime, blobStore, seedSet);
  await runtime.database.runTransaction(transaction =>
    replaceRecordSet(transaction, seedSet.records),
  );
  // A phone with projects has already been asked.
  await runtime.services.flagStore.setFlag('notificationPermissionRequested');
  await blobStore.putBlob(SEEDED_KEY, new Blob([]));
}

async function storePictures(
  runtime: AppRuntime,
  blobStore: BlobStore,
  { pictures, pictureScale }: SeedSet,
) {
  const mediaDirectory = await getMediaDirectory(runtime);
  await runtime.services.fileStore.makeDirectory(`${mediaDirectory}/photos`);
  await runtime.services.fileStore.makeDirectory(
    `${mediaDirectory}/signatures`,
  );

  const blobs = new Map<Picture, Blob>();
  for (const [path, picture] of pictures) {
    const type = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
    const blob =
      blobs.get(picture) ?? (await renderPicture(picture, pictureScale, type));
    blobs.set(picture, blob);
    await blobStore.putBlob(`${mediaDirectory}/${path}`, blob);
  }
}

async function renderPicture(
  picture: Picture,
  scale: number,
  type: 'image/jpeg' | 'image/png',
): Promise<Blob> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(formatSvg(picture))}`;
  await image.decode();
  return encodeImage(image, {
    width: picture.width * scale,
    height: picture.height * scale,
    type,
    quality: 0.6,
  });
}
