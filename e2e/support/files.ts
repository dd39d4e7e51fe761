import { buffer as readBuffer } from 'node:stream/consumers';
import type { Locator } from 'playwright-core';
import sharp from 'sharp';
import { SCENES } from '../../dev/data/pictures/pictures';
import { formatSvg } from '../../dev/data/pictures/svg';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Presses `control` and answers the file chooser. No files means Cancel. */
export async function chooseFiles(
  control: Locator,
  files: TestFile[],
): Promise<void> {
  const [chooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  if (files.length === 0) {
    await chooser.element().dispatchEvent('cancel');
  } else {
    await chooser.setFiles(files);
  }
}

/** Presses `control` and returns the file that the app shares or saves. */
export async function downloadFile(control: Locator): Promise<TestFile> {
  const [download] = await Promise.all([
    control.page().waitForEvent('download'),
    control.click(),
  ]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readBuffer(await download.createReadStream()),
  };
}

/** A camera-sized site photo. `orientation` is the EXIF tag: 6 turns it a quarter clockwise. */
export async function createPhotoFile({
  width = 4000,
  height = 3000,
  orientation = 1,
} = {}): Promise<TestFile> {
  const scene = await sharp(Buffer.from(formatSvg(SCENES.flange)))
    .png()
    .toBuffer();
  const buffer = await sharp(scene)
    .resize(width, height)
    .withMetadata({ orientation })
    .jpeg({ quality: 90 })
    .toBuffer();
  return { name: 'site.jpg', mimeType: 'image/jpeg', buffer };
}
