import { generateRecordSet } from './generateRecordSet';
import { MARKED_FLANGE, SCENES, SIGNATURES } from './pictures/pictures';
import type { Picture } from './pictures/svg';
import type { SeedSet } from './seedSet';
import { getCyclicItem } from './seedSet';

/** Small, so that a backup of 30,000 photos fits in the browser's memory. */
const PICTURE_SCALE = 0.3;

export function createLargeSet(now: Date): SeedSet {
  const records = generateRecordSet('large', { now });
  const pictures = new Map<string, Picture>();
  const scenes = Object.values(SCENES);

  records.photos.forEach((photo, index) => {
    const scene = photo.markedPath
      ? SCENES.flange
      : getCyclicItem(scenes, index);
    pictures.set(photo.originalPath, scene);
    if (photo.markedPath) {
      pictures.set(photo.markedPath, MARKED_FLANGE);
    }
    photo.width = scene.width * PICTURE_SCALE;
    photo.height = scene.height * PICTURE_SCALE;
  });
  records.attendances.forEach(({ signaturePath }, index) =>
    pictures.set(signaturePath, getCyclicItem(SIGNATURES, index)),
  );
  return { records, pictures, pictureScale: PICTURE_SCALE };
}
