import { build, preview } from 'vite';

const VITE_OPTIONS = {
  configFile: 'dev/vite.config.mts',
  logLevel: 'error',
} as const;

/**
 * Serves a production build of the preview and sets PREVIEW_URL to it, unless
 * that already names a server. Returns the function that stops it.
 */
export async function startPreviewServer(): Promise<() => Promise<void>> {
  if (process.env.PREVIEW_URL) {
    return async () => {};
  }
  await build(VITE_OPTIONS);
  const server = await preview({ ...VITE_OPTIONS, preview: { port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return () => server.close();
}
