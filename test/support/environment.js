const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const sharp = require('sharp');
const initSqlJs = require('sql.js');
const Android7SqlJs = require('sql.js-android7');

const enginesPromise = Promise.all([initCanvasKit(), initSqlJs()]);

/** Loads the WebAssembly and native engines once per worker, outside the sandbox. */
module.exports = class JawlaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const [CanvasKit, SqlJs] = await enginesPromise;
    Object.assign(this.global, { CanvasKit, SqlJs, Android7SqlJs, sharp });
  }
};
