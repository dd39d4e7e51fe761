import { resolveObjectURL } from 'node:buffer';
import sharp from 'sharp';
import { createFakeCache } from '../fakes/browserStorage';
import { FAKE_PDF_CONTENT } from '../fakes/pdfRenderer';

/** Cache Storage in memory, with the device's free space as its quota. */
export function createCache({ fileStore }) {
  const cache = createFakeCache();
  return {
    ...cache,
    async put(url, response) {
      if ((await response.clone().blob()).size > fileStore.freeByteCount) {
        throw new DOMException('Quota exceeded', 'QuotaExceededError');
      }
      await cache.put(url, response);
    },
  };
}

/** Enough of `document` for a file chooser, a download and a notice. */
export function createDocument(device) {
  const downloads = [];
  const buttons = [];

  function chooseFiles(input) {
    const outcome = input.accept
      ? device.photoPicker.outcome
      : device.documentPicker.pickOutcome;
    const isCancelled = outcome === 'cancelled';
    input.files = isCancelled
      ? []
      : [outcome].flat().map(bytes => new Blob([bytes]));
    input.dispatchEvent(new Event(isCancelled ? 'cancel' : 'change'));
  }

  function createElement(tagName) {
    const element = Object.assign(new EventTarget(), {
      append() {},
      remove() {},
      click() {
        if (tagName === 'input') {
          chooseFiles(element);
        } else {
          downloads.push({
            name: element.download,
            blob: resolveObjectURL(element.href),
          });
        }
      },
    });
    if (tagName === 'button') {
      buttons.push(element);
    }
    return element;
  }

  return {
    body: createElement('body'),
    createElement,
    querySelector: () => null,
    downloads,
    buttons,
  };
}

export async function createImageBitmap(blob, { imageOrientation }) {
  const { data, info } = await sharp(Buffer.from(await blob.arrayBuffer()), {
    autoOrient: imageOrientation === 'from-image',
  }).toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, close() {} };
}

export class OffscreenCanvas {
  getContext() {
    return {
      drawImage: (bitmap, _x, _y, width, height) => {
        this.image = sharp(bitmap.data).resize(width, height, { fit: 'fill' });
      },
    };
  }

  async convertToBlob({ type, quality }) {
    const image = this.image.toFormat(type.replace('image/', ''), {
      quality: Math.round(quality * 100),
    });
    return new Blob([await image.toBuffer()]);
  }
}

/** The dev server: its print endpoint, and fonts under their file names. */
export function createFetch({ fileStore }) {
  return async url =>
    new Response(
      url === '/print-pdf'
        ? FAKE_PDF_CONTENT
        : Buffer.from(await fileStore.readBundledFont(url), 'base64'),
    );
}
