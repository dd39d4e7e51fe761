import { createJpeg } from '../support/images';
import { IMPLEMENTATIONS, readBytes } from './implementations';

describe.each(IMPLEMENTATIONS)('$name', ({ name, startServices }) => {
  test('a capture is a readable file', async () => {
    const { services, device } = await startServices();
    device.photoPicker.outcome = await createJpeg();

    const { paths } = await services.photoPicker.takePhoto();

    expect(await readBytes(services, paths[0])).toEqual(
      device.photoPicker.outcome,
    );
  });

  test('gallery images keep the order in which they were chosen', async () => {
    const { services, device } = await startServices();
    const images = [
      await createJpeg({ color: 'red' }),
      await createJpeg({ color: 'blue' }),
    ];
    device.photoPicker.outcome = images;

    const { paths } = await services.photoPicker.pickPhotos(10);

    expect(
      await Promise.all(paths.map(path => readBytes(services, path))),
    ).toEqual(images);
  });

  test('the temporary files are exactly the picked paths', async () => {
    const { services, device } = await startServices();
    device.photoPicker.outcome = [await createJpeg(), await createJpeg()];

    const { paths } = await services.photoPicker.pickPhotos(10);

    const files = await services.photoPicker.listTemporaryFiles();
    expect(files.map(file => file.path).sort()).toEqual([...paths].sort());
  });

  test.each(['takePhoto', 'pickPhotos'])(
    'cancelling %s is a result',
    async methodName => {
      const { services } = await startServices();

      expect(await services.photoPicker[methodName](10)).toEqual({
        status: 'cancelled',
      });
    },
  );

  // Android's camera app needs no permission from Jawla.
  if (name !== 'android adapter') {
    test('a denied camera is a result', async () => {
      const { services } = await startServices({ camera: 'denied' });

      expect(await services.photoPicker.takePhoto()).toEqual({
        status: 'denied',
      });
    });
  }
});
