import type { MarkupStroke } from './markup';

/** One step that Undo can take back. */
export type MarkupEdit = MarkupStroke | 'clear';

export interface Markup {
  /** Whether the marks saved earlier are dropped. */
  isCleared: boolean;
  strokes: MarkupStroke[];
}

export function applyEdits(edits: readonly MarkupEdit[]): Markup {
  const clearIndex = edits.lastIndexOf('clear');
  return {
    isCleared: clearIndex >= 0,
    strokes: edits.slice(clearIndex + 1).filter(edit => edit !== 'clear'),
  };
}
