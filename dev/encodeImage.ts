interface EncodeOptions {
  width: number;
  height: number;
  type: 'image/jpeg' | 'image/png';
  /** From 0 to 1. */
  quality?: number;
}

export function encodeImage(
  source: CanvasImageSource,
  { width, height, type, quality }: EncodeOptions,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  // The pixels are read straight back, which is slower from the GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`no 2d context for a ${width} x ${height} canvas`);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return canvas.convertToBlob({ type, quality });
}
