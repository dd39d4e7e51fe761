import { useMemo, useState } from 'react';
import type { Photo } from '../domain/entities';
import type { MarkupEdit, MarkupStroke } from '../domain/strokes';
import { applyEdits } from '../domain/strokes';
import { usePhotoImage } from './usePhotoMarkup';

/** The unsaved marks of a photo, and the image that they are drawn on. An image is undefined while it loads. */
export function useMarkupDraft(photo: Photo) {
  const original = usePhotoImage(photo.originalPath);
  const marked = usePhotoImage(photo.markedPath);
  const [edits, setEdits] = useState<MarkupEdit[]>([]);
  const { isCleared, strokes } = useMemo(() => applyEdits(edits), [edits]);

  const hasStrokes = strokes.length > 0;
  const isOriginalReady = original?.status === 'ready';
  const isMarkedLost = marked !== undefined && marked.status !== 'ready';
  // Without its original, the marked image is the only copy of the photo, so Clear keeps it.
  const canDropMarked = photo.markedPath !== null && isOriginalReady;
  const dropsMarked =
    canDropMarked && (isCleared || (isMarkedLost && hasStrokes));
  const isOnOriginal = photo.markedPath === null || isMarkedLost || dropsMarked;

  return {
    original,
    base: isOnOriginal ? original : marked,
    markup: { isCleared: dropsMarked, strokes },
    hasChanges: hasStrokes || dropsMarked,
    showsLostMarks: isMarkedLost && isOriginalReady,
    canUndo: edits.length > 0,
    canClear: hasStrokes || (canDropMarked && !isCleared),
    addStroke: (stroke: MarkupStroke) =>
      setEdits(current => [...current, stroke]),
    clearMarks: () => setEdits(current => [...current, 'clear']),
    undoEdit: () => setEdits(current => current.slice(0, -1)),
  };
}
