import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createLinksPlugin } from './server/linksPlugin.mts';
import { createPdfPlugin } from './server/pdfPlugin.mts';
import { createWorkletsPlugin } from './server/workletsPlugin.mts';

/** Libraries ship their browser code in `.web.*` files. */
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'].flatMap(
  extension => [`.web${extension}`, extension],
);

/** Bundled at start-up, because a late discovery reloads the page. */
const PREBUNDLED_MODULES = [
  '@date-fns/utc',
  '@hookform/resolvers/zod',
  '@react-native-vector-icons/ionicons/static',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/react-native-skia',
  '@tanstack/react-query',
  'async-mutex',
  'date-fns',
  'date-fns/constants',
  'date-fns/locale',
  'date-fns/locale/ar',
  'date-fns/locale/en-US',
  'i18next',
  'intl-pluralrules',
  'p-timeout',
  'react-dom',
  'react-error-boundary',
  'react-hook-form',
  'react-i18next',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-sortables',
  'react-native-worklets',
  'uuid',
  'zod',
  'zustand',
  'zustand/vanilla',
];

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [createWorkletsPlugin(), createPdfPlugin(), createLinksPlugin()],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    include: PREBUNDLED_MODULES,
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      resolve: { extensions: EXTENSIONS },
    },
  },
  server: { host: '127.0.0.1' },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
  },
}));
