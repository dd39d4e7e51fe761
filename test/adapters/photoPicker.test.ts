import { createJpeg } from '../support/images';
import { PLATFORMS, startPhone } from './startPhone';

describe.each(PLATFORMS)('on %s', platform => {
  test('a phone without a camera reports it as unavailable', async () => {
    const { services, device } = startPhone(platform);
    device.photoPicker.outcome = 'unavailable';

    expect(await services.photoPicker.takePhoto()).toEqual({
      status: 'unavailable',
    });
  });

  test('a response with an error code rejects', async () => {
    const { services, device } = startPhone(platform);
    device.photoPicker.outcome = new Error('Unsupported file type');

    await expect(services.photoPicker.pickPhotos(5)).rejects.toThrow(
      'Unsupported file type',
    );
  });

  test('the picker leaves resizing and compression to the resizer', async () => {
    const { services, modules } = startPhone(platform);

    await services.photoPicker.pickPhotos(5);

    expect(modules.ImagePicker.launches).toMatchObject([
      {
        selectionLimit: 5,
        quality: 1,
        maxWidth: 0,
        maxHeight: 0,
        includeExtra: false,
        assetRepresentationMode: 'compatible',
      },
    ]);
  });

  test('other temporary files are not listed', async () => {
    const { services, temporaryDirectory } = startPhone(platform);
    await services.fileStore.writeFile(
      `${temporaryDirectory}/report.pdf`,
      'a',
      'utf8',
    );

    expect(await services.photoPicker.listTemporaryFiles()).toEqual([]);
  });
});

test('on iOS, a denied permission is reported without opening the camera', async () => {
  const { services, device, modules } = startPhone('ios');
  device.photoPicker.outcome = 'denied';

  expect(await services.photoPicker.takePhoto()).toEqual({ status: 'denied' });
  expect(modules.ImagePicker.launches).toEqual([]);
});

describe('on Android', () => {
  test('a phone without a camera app reports it as unavailable', async () => {
    const { services, device } = startPhone('android');
    device.photoPicker.outcome = new Error(
      'No Activity found to handle Intent { act=android.media.action.IMAGE_CAPTURE }',
    );

    expect(await services.photoPicker.takePhoto()).toEqual({
      status: 'unavailable',
    });
  });

  test("a limit above the system's maximum selects that maximum", async () => {
    const { services, modules } = startPhone('android');

    await services.photoPicker.pickPhotos(300);

    expect(modules.ImagePicker.launches).toMatchObject([{ selectionLimit: 0 }]);
  });

  test('a capture whose result was lost with the process is listed', async () => {
    const { services, device } = startPhone('android');
    const image = await createJpeg();
    const path = device.photoPicker.leaveCapture(image);

    expect(await services.photoPicker.listTemporaryFiles()).toMatchObject([
      { path, byteCount: image.length, modifiedAt: device.clock.getNow() },
    ]);
  });

  test("deleting the gallery's second copies keeps a capture that is not saved yet", async () => {
    const { services, device } = startPhone('android');
    const capturePath = device.photoPicker.leaveCapture(await createJpeg());
    device.photoPicker.outcome = await createJpeg();

    const { paths } = await services.photoPicker.pickPhotos(5);

    const files = await services.photoPicker.listTemporaryFiles();
    expect(files.map(file => file.path).sort()).toEqual(
      [capturePath, ...paths].sort(),
    );
  });
});
