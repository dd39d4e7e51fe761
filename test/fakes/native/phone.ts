import type { FakeServices } from '../createFakeServices';

export type PlatformName = 'android' | 'ios';

/** What the native module fakes share. */
export interface Phone {
  platform: PlatformName;
  /** The state of the hardware and the user's answers, set as in a test without adapters. */
  device: FakeServices;
  temporaryDirectory: string;
  emitEvent(eventName: string, payload: unknown): void;
  /** Runs a task that was passed to AppRegistry.registerHeadlessTask. */
  invokeHeadlessTask(taskName: string, payload: unknown): Promise<void>;
}

/** NativeEventEmitter requires these of a module that sends events. */
export const EVENT_EMITTER_METHODS = {
  addListener() {},
  removeListeners() {},
};

export function createNativeError(code: string | null, message: string) {
  return Object.assign(new Error(message), { code });
}

export const ANDROID_DISK_FULL_MESSAGE =
  'write failed: ENOSPC (No space left on device)';

/** Compares names, because the module registry is reset and classes are loaded again. */
export function isStorageFull(error: Error): boolean {
  return error.name === 'StorageFullError';
}

/** Reads a `file://` URI as both platforms do: `?` and `#` end the path, which is then decoded. */
export function parseFileUri(uri: string): string {
  if (!uri.startsWith('file:///')) {
    throw new Error(`${uri} is not a file URI`);
  }
  return decodeURIComponent(uri.slice('file://'.length).split(/[?#]/)[0]);
}
