import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { waitFor, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { MarkupPage } from '../pages/MarkupPage';
import { VisitPage } from '../pages/VisitPage';
import { createDevice } from '../support/device';
import { createJpeg, readImageMetadata } from '../support/images';
import { launchAtRoute } from '../support/launchApp';
import { expectWithin, findMarks } from '../support/pixels';
import {
  buildProject,
  buildVisit,
  locateMediaFile,
  readRecords,
  seedRecords,
} from '../support/records';

async function locatePhotoFile(device, pathName) {
  const [photo] = (await readRecords(device)).photos;
  return locateMediaFile(device, photo[pathName]);
}

test('acceptance check 6: the grid shows a marked photo, and its original is still viewable', async () => {
  const device = createDevice();
  const project = buildProject();
  const visit = buildVisit(project);
  await seedRecords(device, { projects: [project], visits: [visit] });
  const visitPage = await launchAtRoute(
    device,
    'VisitDetail',
    { visitId: visit.id },
    VisitPage,
  );
  await visitPage.takePhoto(await createJpeg({ width: 4000, height: 3000 }));
  const originalFile = await locatePhotoFile(device, 'originalPath');
  const originalBytes = fs.readFileSync(originalFile);

  const markupPage = await visitPage.openPhoto(1, MarkupPage);
  await markupPage.draw('arrow', [
    [270, 200],
    [90, 67.5],
  ]);
  await markupPage.save(VisitPage);

  const markedFile = await locatePhotoFile(device, 'markedPath');
  const arrow = await findMarks(markedFile);
  expect(await readImageMetadata(markedFile)).toMatchObject({
    format: 'jpeg',
    width: 2048,
    height: 1536,
  });
  expectWithin(arrow.left / 2048, 0.25, 0.01);
  expectWithin(arrow.top / 1536, 0.25, 0.01);
  expect(fs.readFileSync(originalFile).equals(originalBytes)).toBe(true);

  const tile = await visitPage.findPhoto(1, { isMarked: true });
  const thumbnail = await waitFor(() => within(tile).UNSAFE_getByType(Image));
  const thumbnailFile = fileURLToPath(thumbnail.props.source.uri);
  expect((await findMarks(thumbnailFile)).count).toBeGreaterThan(0);

  await visitPage.openPhoto(1, MarkupPage, { isMarked: true });
  expect((await findMarks(markupPage.readShownImage())).count).toBeGreaterThan(
    0,
  );
  await markupPage.showVersion('original');
  expect((await findMarks(markupPage.readShownImage())).count).toBe(0);
});
