import sharp from 'sharp';

interface ImageOptions {
  /** The stored size, before `orientation` is applied. */
  width?: number;
  height?: number;
  /** A CSS colour; an alpha value is kept only in a PNG. */
  color?: string;
  /** The EXIF orientation, 1 to 8. A portrait camera photo usually has 6. */
  orientation?: number;
}

function createImage({
  width = 64,
  height = 48,
  color = '#808080',
  orientation,
}: ImageOptions) {
  const image = sharp({
    create: { width, height, channels: 4, background: color },
  });
  return orientation ? image.withMetadata({ orientation }) : image;
}

export function createJpeg(options: ImageOptions = {}): Promise<Buffer> {
  return createImage(options).jpeg().toBuffer();
}

export function createPng(options: ImageOptions = {}): Promise<Buffer> {
  return createImage(options).png().toBuffer();
}

/** Reads the format, width, height, orientation and EXIF block of a file or of bytes. */
export function readImageMetadata(image: string | Uint8Array) {
  return sharp(image).metadata();
}
