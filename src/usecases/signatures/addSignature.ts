import { v4 as createUuid } from 'uuid';
import type { Attendee } from '../../domain/attendeeInput';
import { roundCoordinates } from '../../domain/coordinates';
import type { LocationFix } from '../../domain/coordinates';
import { assertWithinVisitLimit } from '../../domain/visitRules';
import type { SignatureStroke } from '../../domain/strokes';
import { encodeSignature } from '../../drawing/signature';
import {
  countAttendances,
  insertAttendances,
} from '../../repositories/attendances';
import { getVisit } from '../../repositories/visits';
import type { AppRuntime } from '../../runtime';
import { addMediaFile } from '../media/mediaFiles';

interface NewSignature {
  visitId: string;
  attendee: Attendee;
  strokes: readonly SignatureStroke[];
  /** Resolves to null when the location is not available. */
  waitForFix(): Promise<LocationFix | null>;
}

export async function addSignature(
  runtime: AppRuntime,
  { visitId, attendee, strokes, waitForFix }: NewSignature,
): Promise<void> {
  const { clock, fileStore } = runtime.services;
  // Text typed before signing must be stored before `signedAt`, or it counts as a later edit.
  await runtime.autosave.flushDrafts();
  const signedAt = clock.getNow();
  const fix = await waitForFix();
  const location = fix
    ? { ...roundCoordinates(fix), accuracyM: fix.accuracyM }
    : { lat: null, lng: null, accuracyM: null };
  const png = encodeSignature(strokes);

  await addMediaFile(runtime, {
    kind: 'signatures',
    writeFile: path => fileStore.writeFile(path, png, 'base64'),
    async writeRows(transaction, signaturePath) {
      await getVisit(transaction, visitId);
      const attendeeCount = await countAttendances(transaction, visitId);
      assertWithinVisitLimit('attendances', attendeeCount + 1);
      await insertAttendances(transaction, [
        {
          id: createUuid(),
          visitId,
          ...attendee,
          signaturePath,
          signedAt: signedAt.toISOString(),
          utcOffsetMinutes: clock.getUtcOffsetMinutes(signedAt),
          ...location,
        },
      ]);
      return [];
    },
  });
}
