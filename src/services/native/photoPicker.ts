import { Platform } from 'react-native';
import { TemporaryDirectoryPath } from 'react-native-fs';
import type { ImagePickerResponse } from 'react-native-image-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { FileStore } from '../fileStore';
import type { PhotoPicker, PhotoPickResult } from '../photoPicker';
import { getBaseName } from './filePaths';
import { throwWriteError } from './writeError';

const ANDROID_FILE_PATTERN = /^rn_image_picker_lib_temp_/;
const IOS_FILE_PATTERN = /^[0-9A-F-]{36}\.(jpg|png|gif)$/;
/** MediaStore.getPickImagesMaxLimit(). A larger limit throws in native code. */
const ANDROID_MAX_SELECTION_COUNT = 100;
const SYSTEM_SELECTION_LIMIT = 0;

/** The cache directory on Android. On iOS the constant ends with a slash. */
const PICKER_DIRECTORY = TemporaryDirectoryPath.replace(/\/$/, '');

async function translateResponse({
  assets = [],
  didCancel,
  errorCode,
  errorMessage = '',
}: ImagePickerResponse): Promise<PhotoPickResult> {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  // Android gives the code `others` when no installed app handles the intent.
  if (
    errorCode === 'camera_unavailable' ||
    errorMessage.startsWith('No Activity found')
  ) {
    return { status: 'unavailable' };
  }
  if (errorCode) {
    return throwWriteError(
      new Error(`Image picker failed with ${errorCode}: ${errorMessage}`),
    );
  }
  // iOS URIs omit the /private prefix, and paths must equal those of listTemporaryFiles.
  const paths = assets.map(
    ({ uri = '' }) => `${PICKER_DIRECTORY}/${getBaseName(uri)}`,
  );
  return { status: 'picked', paths };
}

export function createNativePhotoPicker(fileStore: FileStore): PhotoPicker {
  const isAndroid = Platform.OS === 'android';

  async function listTemporaryFiles() {
    const pattern = isAndroid ? ANDROID_FILE_PATTERN : IOS_FILE_PATTERN;
    const entries = await fileStore.listDirectory(PICKER_DIRECTORY);
    return entries.filter(({ name }) => pattern.test(name));
  }

  /** Android copies each gallery image twice and reports one copy. */
  async function deleteUnreportedFiles(knownPaths: string[]) {
    for (const { path, byteCount } of await listTemporaryFiles()) {
      // An empty file is the target of a camera that has just opened.
      if (byteCount > 0 && !knownPaths.includes(path)) {
        await fileStore.deletePath(path);
      }
    }
  }

  return {
    listTemporaryFiles,

    async takePhoto() {
      // The library would show a black preview on iOS. Android's camera app needs no permission.
      if (!isAndroid) {
        const status = await request(PERMISSIONS.IOS.CAMERA);
        if (status !== RESULTS.GRANTED) {
          const isMissing = status === RESULTS.UNAVAILABLE;
          return { status: isMissing ? 'unavailable' : 'denied' };
        }
      }
      return translateResponse(
        await launchCamera({
          mediaType: 'photo',
          presentationStyle: 'fullScreen',
        }),
      );
    },

    async pickPhotos(maxCount) {
      const earlierFiles = await listTemporaryFiles();
      const result = await translateResponse(
        await launchImageLibrary({
          mediaType: 'photo',
          assetRepresentationMode: 'compatible',
          selectionLimit:
            isAndroid && maxCount > ANDROID_MAX_SELECTION_COUNT
              ? SYSTEM_SELECTION_LIMIT
              : maxCount,
        }),
      );
      if (isAndroid && result.status === 'picked') {
        await deleteUnreportedFiles([
          ...earlierFiles.map(({ path }) => path),
          ...result.paths,
        ]);
      }
      return result;
    },
  };
}
