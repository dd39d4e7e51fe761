import { dirname } from 'node:path';
import type { PlatformName } from './phone';

const SOURCE_DIRECTORY = dirname(
  require.resolve('@react-native-community/datetimepicker'),
);
const ANDROID_SOURCE_NAMES = [
  'DateTimePickerAndroid',
  'datetimepicker',
  'picker',
  'datepicker',
  'timepicker',
];

/** Jest resolves the library's `.ios.js` files; on Android this substitutes its `.android.js` ones. */
export function selectDateTimePickerSources(platform: PlatformName) {
  for (const name of ANDROID_SOURCE_NAMES) {
    const path = `${SOURCE_DIRECTORY}/${name}`;
    jest.doMock(
      path,
      () =>
        jest.requireActual(
          platform === 'android' ? `${path}.android.js` : path,
        ),
      { virtual: true },
    );
  }
}

/** The native half of Android's date dialog, or of its time dialog. */
export function createDateTimeDialogModule(
  setAction: 'dateSetAction' | 'timeSetAction',
) {
  let closeDialog = (_result: object) => {};

  const dialogModule = {
    openCount: 0,
    /** The options of the dialog on screen. */
    options: null as object | null,

    confirmDialog: (timestamp: number) =>
      closeDialog({ action: setAction, timestamp }),
    dismiss: async () => closeDialog({ action: 'dismissedAction' }),

    open(options: object) {
      dialogModule.openCount += 1;
      dialogModule.options = options;
      return new Promise(resolve => {
        closeDialog = result => {
          dialogModule.options = null;
          resolve(result);
        };
      });
    },
  };
  return dialogModule;
}
