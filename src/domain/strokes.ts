export interface Point {
  x: number;
  y: number;
}

/** Points in dp from the top left corner of the pad. */
export type SignatureStroke = readonly Point[];

export type StrokeShape = 'pen' | 'arrow' | 'circle';
export type MarkupColor = 'red' | 'yellow' | 'blue';

export interface MarkupTool {
  shape: StrokeShape;
  color: MarkupColor;
}

/** `points` and `width` are in pixels of the photo. */
export interface MarkupStroke extends MarkupTool {
  points: readonly Point[];
  width: number;
}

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
