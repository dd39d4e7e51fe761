export const photos = {
  canvas: 'Photo to mark up',
  canvasHint: 'Draw with one finger. Zoom and move with two.',
  version: 'Version shown',
  versions: { marked: 'Marked', original: 'Original' },
  tool: 'Drawing tool',
  shapes: { pen: 'Pen', arrow: 'Arrow', circle: 'Circle' },
  color: 'Colour',
  colors: { red: 'Red', yellow: 'Yellow', blue: 'Blue' },
  caption: 'Caption',
  captionPlaceholder: 'Add a caption',
  imageStatus: {
    missing: 'This image is missing',
    unreadable: 'This image cannot be opened',
  },
  restoreHint:
    'An earlier backup may still have it. You can edit the caption or delete the photo.',
  marksLost:
    'The marked image is missing or damaged. This is the original; you can mark it again.',
  notSaved: 'Your changes are not saved yet. {{cause}}',
  discard: 'Your changes to this photo have not been saved.',
  delete: {
    action: 'Delete photo',
    title: 'Delete this photo?',
    message:
      'It will be removed from the visit and its report. This cannot be undone.',
    markedMessage:
      'The original and the marked image will both be removed from the visit and its report. This cannot be undone.',
  },
};
