import type { Photo } from '../../domain/entities';
import type { QueuedPhoto } from '../../domain/pendingPhoto';
import type { ChecklistEntry } from '../../domain/summaries';

export const PHOTO_COLUMN_COUNT = 3;

/** `number` is the position in the visit, from 1. */
export type PhotoCell = { number: number } & (
  { kind: 'stored'; photo: Photo } | { kind: 'queued'; photo: QueuedPhoto }
);

export type VisitRow = { key: string } & (
  | {
      kind: 'item';
      entry: ChecklistEntry;
      isFirst: boolean;
      cells?: PhotoCell[];
    }
  | { kind: 'newItem'; isChecklistEmpty: boolean }
  | { kind: 'photosHeader'; photoCount: number }
  | { kind: 'photos'; cells: PhotoCell[] }
);

function listPhotoCells(
  photos: readonly Photo[],
  queuedPhotos: readonly QueuedPhoto[],
): PhotoCell[] {
  // A photo stays in the queue until the read that includes it has finished.
  const storedIds = new Set(photos.map(photo => photo.id));
  return [
    ...photos.map(photo => ({ kind: 'stored' as const, photo })),
    ...queuedPhotos
      .filter(photo => !storedIds.has(photo.id))
      .map(photo => ({ kind: 'queued' as const, photo })),
  ].map((cell, index) => ({ ...cell, number: index + 1 }));
}

/** The virtualized rows of Visit Detail: the checklist, then the photo grid. */
export function buildVisitRows(
  entries: readonly ChecklistEntry[],
  photos: readonly Photo[],
  queuedPhotos: readonly QueuedPhoto[],
): VisitRow[] {
  const cells = listPhotoCells(photos, queuedPhotos);
  const cellsByItemId = new Map<string | null, PhotoCell[]>();
  for (const cell of cells) {
    const itemCells = cellsByItemId.get(cell.photo.checklistItemId) ?? [];
    itemCells.push(cell);
    cellsByItemId.set(cell.photo.checklistItemId, itemCells);
  }

  const rows: VisitRow[] = entries.map((entry, index) => ({
    kind: 'item',
    key: `item:${entry.id}`,
    entry,
    isFirst: index === 0,
    cells: cellsByItemId.get(entry.id),
  }));
  rows.push(
    { kind: 'newItem', key: 'newItem', isChecklistEmpty: entries.length === 0 },
    { kind: 'photosHeader', key: 'photosHeader', photoCount: cells.length },
  );
  for (let start = 0; start < cells.length; start += PHOTO_COLUMN_COUNT) {
    rows.push({
      kind: 'photos',
      key: `photos:${start}`,
      cells: cells.slice(start, start + PHOTO_COLUMN_COUNT),
    });
  }
  return rows;
}
