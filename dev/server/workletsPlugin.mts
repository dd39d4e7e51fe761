import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const APP_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
const LIBRARY_SOURCE =
  /\/node_modules\/react-native-(sortables|keyboard-controller)\/.*\.js$/;
const MAY_DEFINE_WORKLET =
  /worklet|react-native-(reanimated|gesture-handler|keyboard-controller)/;

/** Runs the worklets Babel plugin, as Metro does, on the files that need it. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'jawla:worklets',
    transform: {
      filter: { id: [APP_SOURCE, LIBRARY_SOURCE], code: MAY_DEFINE_WORKLET },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
