import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import type { Phone } from './phone';

const ANDROID_MAX_SELECTION_COUNT = 100;

type PickerOptions = { selectionLimit: number };
type Callback = (response: object) => void;

/** The native half of react-native-image-picker. */
export function createImagePickerModule(phone: Phone) {
  const { photoPicker } = phone.device;
  const isAndroid = phone.platform === 'android';
  const launches: PickerOptions[] = [];

  function writeAsset(image: Uint8Array) {
    if (isAndroid) {
      return { uri: `file://${photoPicker.leaveCapture(image)}` };
    }
    const name = `${randomUUID().toUpperCase()}.jpg`;
    fs.writeFileSync(`${phone.temporaryDirectory}/${name}`, image);
    // The URI spells the directory differently from NSTemporaryDirectory, as /var does /private/var.
    return { uri: `file://${phone.temporaryDirectory}/../tmp/${name}` };
  }

  function launchPicker(
    options: PickerOptions,
    callback: Callback,
    hasSecondCopy: boolean,
  ) {
    const { outcome } = photoPicker;
    launches.push(options);
    if (outcome === 'hang' || outcome === 'denied') {
      // iOS does not check the camera permission, and waits on a black preview.
      return;
    }
    if (outcome === 'cancelled') {
      callback({ didCancel: true });
    } else if (outcome === 'unavailable') {
      callback({ errorCode: 'camera_unavailable' });
    } else if (outcome instanceof Error) {
      callback({ errorCode: 'others', errorMessage: outcome.message });
    } else {
      const images = Array.isArray(outcome) ? outcome : [outcome];
      if (hasSecondCopy) {
        images.forEach(writeAsset);
      }
      callback({ assets: images.map(writeAsset) });
    }
  }

  return {
    launches,
    launchCamera: (options: PickerOptions, callback: Callback) =>
      launchPicker(options, callback, false),
    launchImageLibrary(options: PickerOptions, callback: Callback) {
      if (isAndroid && options.selectionLimit > ANDROID_MAX_SELECTION_COUNT) {
        throw new Error('IllegalArgumentException: a phone would have crashed');
      }
      launchPicker(options, callback, isAndroid);
    },
  };
}
