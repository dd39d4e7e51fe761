import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

/** The URL of each bundled font, by file name. */
const FONT_URLS = new Map(
  Object.entries(
    import.meta.glob<string>('../assets/fonts/*.ttf', {
      eager: true,
      query: '?url',
      import: 'default',
    }),
  ).map(([path, url]) => [path.replace(/^.*\//, ''), url]),
).set('Ionicons.ttf', ioniconsUrl);

export function getFontUrl(fileName: string): string {
  const url = FONT_URLS.get(fileName);
  if (!url) {
    throw new Error(`fileName ${fileName} is not a bundled font`);
  }
  return url;
}

/** Registers each font under its file's base name, as Android does. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    [...FONT_URLS].map(async ([fileName, url]) => {
      const face = new FontFace(fileName.replace('.ttf', ''), `url(${url})`);
      document.fonts.add(await face.load());
    }),
  );
}

/** Skia reads the CanvasKit global at import, so import the app afterwards. */
export async function loadCanvasKit(): Promise<void> {
  const CanvasKit = await initCanvasKit({ locateFile: () => canvasKitUrl });
  Object.assign(globalThis, { CanvasKit });
}
