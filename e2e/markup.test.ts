import assert from 'node:assert/strict';
import type { Locator } from 'playwright-core';
import sharp from 'sharp';
import { markupColors } from '../src/theme/colors';
import { checkAccessibility } from './support/accessibility';
import { drawStroke } from './support/gestures';
import { testJourney } from './support/preview';

const COLOR_TOLERANCE = 40;

/** Spreads two fingers from the centre of `surface` to twice their distance. */
async function doubleZoom(surface: Locator) {
  const box = await surface.boundingBox();
  assert(box);
  const session = await surface.page().context().newCDPSession(surface.page());
  const getTouchPoints = (offset: number) =>
    [-offset, offset].map((x, id) => ({
      id,
      x: box.x + box.width / 2 + x,
      y: box.y + box.height / 2,
    }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(40),
  });
  for (const offset of [50, 60, 70, 80]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(offset),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** Whether `surface` shows yellow halfway down, at the fraction `x` of its width. */
async function isYellowAt(surface: Locator, x: number) {
  const { data, info } = await sharp(await surface.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const index =
    Math.round(info.height / 2) * info.width + Math.round(x * info.width);
  const pixel = data.subarray(index * info.channels);
  return Buffer.from(markupColors.yellow.slice(1), 'hex').every(
    (channel, offset) =>
      Math.abs(channel - pixel.readUInt8(offset)) < COLOR_TOLERANCE,
  );
}

for (const locale of ['en', 'ar']) {
  testJourney(
    `a stroke drawn while zoomed in is saved on the same spot of the photo, in ${locale}`,
    { data: 'demo', locale },
    async ({ page, t }) => {
      const findButton = (name: string | RegExp) =>
        page.getByRole('button', { name }).last();
      const tile = findButton(t('visits.photos.markedPhoto', { number: 1 }));
      const canvas = page.getByLabel(t('photos.canvas'));
      await findButton(/PS-003/).click();
      await findButton(t('common.visitNumber', { number: 12 })).click();
      await tile.click();

      await page
        .getByRole('radio', { name: t('photos.colors.yellow') })
        .click();
      await doubleZoom(canvas);
      assert(await findButton(t('common.actions.undo')).isDisabled());
      await drawStroke(canvas, [
        [0.1, 0.4],
        [0.1, 0.6],
      ]);
      await checkAccessibility(page);
      assert(await isYellowAt(canvas, 0.1));
      await findButton(t('common.actions.save')).click();
      await canvas.waitFor({ state: 'detached' });

      await tile.click();
      await canvas.locator('canvas').waitFor();
      await checkAccessibility(page);
      assert(await isYellowAt(canvas, 0.3));
    },
  );
}
