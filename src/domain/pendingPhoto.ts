import { z } from 'zod';
import { photoSchema } from './entities';

/** A photo that the user has asked for and that is not stored yet. The stored photo keeps its id. */
export const pendingPhotoSchema = photoSchema
  .pick({ id: true, visitId: true, checklistItemId: true })
  .extend({
    /** The picker's temporary file; null while the camera is open. */
    sourcePath: z.string().nullable(),
    createdAt: photoSchema.shape.takenAt,
  });

export type PendingPhoto = z.infer<typeof pendingPhotoSchema>;
export type PickedPhoto = PendingPhoto & { sourcePath: string };
export type PhotoTarget = Pick<PendingPhoto, 'visitId' | 'checklistItemId'>;

export type QueuedPhoto = PickedPhoto & {
  status: 'saving' | 'failed';
  /** The cause, while `status` is 'failed'. */
  error: unknown;
};
