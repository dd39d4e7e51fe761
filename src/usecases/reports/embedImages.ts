import { UnreadablePhotoError } from '../../domain/errors';
import { getDisplayPath } from '../../domain/visitRules';
import { resizePng } from '../../drawing/resizePng';
import type { ReportData } from '../../reports/reportData';
import { getMediaDirectory } from '../media/mediaDirectory';
import { resizePhoto } from '../media/resizePhoto';
import type { StorageContext } from '../storageContext';
import type { ReportJob } from './reportJob';
import { beginStep } from './reportJob';

/** In data URI characters, which are a third more than the images' bytes. */
const MAX_TOTAL_URI_LENGTH = 20_000_000;
/** Keeps a 30-photo report, with its fonts, under 6 MB. */
const MAX_URI_LENGTH = 175_000;
const MAX_SIDE_PX = 900;
const JPEG_QUALITY = 70;
/** Aims below the limit, because size is only roughly proportional to area. */
const SHRINK_MARGIN = 0.9;

/** Resolves to a data URI, or to null when the file is unreadable. */
type ImageEncoder = (
  context: StorageContext,
  path: string,
  maxSidePx: number,
) => Promise<string | null>;

const encodePhoto: ImageEncoder = async (context, path, maxSidePx) => {
  const { fileStore } = context.services;
  const options = { maxSidePx, quality: JPEG_QUALITY };
  const image = await resizePhoto(context, path, options).catch(
    (error: unknown) => {
      if (error instanceof UnreadablePhotoError) {
        return null;
      }
      throw error;
    },
  );
  if (!image) {
    return null;
  }
  try {
    return `data:image/jpeg;base64,${await fileStore.readFile(image.path, 'base64')}`;
  } finally {
    await fileStore.deletePath(image.path);
  }
};

const encodeSignature: ImageEncoder = async ({ services }, path, maxSidePx) => {
  const png = resizePng(
    await services.fileStore.readFile(path, 'base64'),
    maxSidePx,
  );
  return png && `data:image/png;base64,${png}`;
};

function getShrinkFactor(uriLength: number, maxUriLength: number): number {
  return Math.sqrt(maxUriLength / uriLength);
}

/** Encodes at ever smaller sizes until the URI is within `maxUriLength`. */
async function encodeWithinLimit(
  encode: (maxSidePx: number) => Promise<string | null>,
  maxUriLength: number,
): Promise<string | null> {
  let sidePx = MAX_SIDE_PX * getShrinkFactor(MAX_URI_LENGTH, maxUriLength);
  while (sidePx >= 1) {
    const uri = await encode(Math.floor(sidePx));
    if (uri === null || uri.length <= maxUriLength) {
      return uri;
    }
    sidePx *= getShrinkFactor(uri.length, maxUriLength) * SHRINK_MARGIN;
  }
  throw new Error(`No image size fits maxUriLength ${maxUriLength}`);
}

/**
 * Downscales a report's images one at a time, each within an equal share of
 * MAX_TOTAL_URI_LENGTH. They are embedded because iOS prints file URIs as blanks.
 */
export async function embedImages(
  context: StorageContext,
  data: ReportData,
  job: ReportJob,
): Promise<Map<string, string>> {
  const attendances = data.kind === 'visit' ? data.attendances : [];
  const images = [
    ...data.photos.map(photo => ({
      mediaPath: getDisplayPath(photo),
      encode: encodePhoto,
    })),
    ...attendances.map(({ signaturePath }) => ({
      mediaPath: signaturePath,
      encode: encodeSignature,
    })),
  ];
  const imageCount = images.length;
  const maxUriLength = Math.min(
    MAX_URI_LENGTH,
    MAX_TOTAL_URI_LENGTH / imageCount,
  );
  const mediaDirectory = await getMediaDirectory(context);

  const imageUris = new Map<string, string>();
  for (const [index, { mediaPath, encode }] of images.entries()) {
    beginStep(job, { step: 'images', imageNumber: index + 1, imageCount });
    const path = `${mediaDirectory}/${mediaPath}`;
    if (await context.services.fileStore.getByteCount(path)) {
      const uri = await encodeWithinLimit(
        maxSidePx => encode(context, path, maxSidePx),
        maxUriLength,
      );
      if (uri) {
        imageUris.set(mediaPath, uri);
      }
    }
  }
  return imageUris;
}
