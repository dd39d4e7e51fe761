import { MarkupPage } from '../../../test/pages/MarkupPage';
import { SignaturePage } from '../../../test/pages/SignaturePage';
import { createJpeg } from '../../../test/support/images';
import { buildPhoto } from '../../../test/support/records';
import { visit } from '../../../test/support/visit';
import { openVisit } from '../../../test/support/visitScreen';

test('stored photos are confirmed with their count', async () => {
  const { page } = await openVisit();

  await page.pickPhotos(Array(2).fill(await createJpeg()));

  expect(await page.findText('2 photos added')).toBeOnTheScreen();
});

test('a pick with a failed photo is not confirmed', async () => {
  const { page } = await openVisit();

  await page.pickPhotos([await createJpeg(), Buffer.from('not an image')]);

  await page.findText('1 photo was not saved');
  expect(page.queryText(/photos? added/)).toBeNull();
});

test('Mark up opens the photo that was just taken', async () => {
  const { page } = await openVisit({ photos: [buildPhoto(visit)] });
  await page.takePhoto();

  await page.press('Mark up');

  const markup = await page.open(MarkupPage);
  expect(await markup.findText('Photo 2')).toBeOnTheScreen();
});

test('a confirmation does not stay over the signature pad', async () => {
  const { page } = await openVisit();
  await page.takePhoto();
  await page.findText('1 photo added');

  await page.addAttendee(SignaturePage);

  expect(page.queryText('1 photo added')).toBeNull();
});

test('a signature is confirmed on the return to the visit', async () => {
  const { page } = await openVisit();
  const signature = await page.addAttendee(SignaturePage);

  await signature.signAs('Noura Salem');

  expect(await page.findText('Attendee added')).toBeOnTheScreen();
});
