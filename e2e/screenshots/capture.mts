// Writes screenshots/<scene>.<variant>.png, such as visit.ar-dark-320-long.png.
// --scene and --variant are regular expressions; --scale is the pixel density:
//   npm run screenshots -- --scene '^visit' --variant 'ar-.*-320' --scale 2
import { parseArgs } from 'node:util';
import { startPreviewServer } from '../support/server.mts';
import { openScenePlayer } from './scene';
import { SCENES } from './scenes';

const LOCALES = ['en', 'ar'] as const;
const DATA_NAMES = ['demo', 'long'] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const { values: options } = parseArgs({
  options: {
    scene: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
    scale: { type: 'string', default: '1' },
  },
});

function listVariants(locale: string, data: string) {
  return VIEWPORTS.flatMap(viewport =>
    COLOR_SCHEMES.map(colorScheme => ({
      name: `${locale}-${colorScheme}-${viewport.width}-${data}`,
      viewport,
      colorScheme,
    })),
  ).filter(({ name }) => name.match(options.variant));
}

async function captureScenes(locale: 'en' | 'ar', data: 'demo' | 'long') {
  const variants = listVariants(locale, data);
  const [firstVariant] = variants;
  if (!firstVariant) {
    return;
  }
  const { page, playScene, setColorScheme, frameScene, closePreview } =
    await openScenePlayer(locale, Number(options.scale));
  for (const [sceneName, scene] of Object.entries(SCENES)) {
    // A scene with its own data set has no long-text form.
    if (
      !sceneName.match(options.scene) ||
      (data === 'long' && scene.query?.data)
    ) {
      continue;
    }
    try {
      await page.setViewportSize(firstVariant.viewport);
      await playScene(scene, data);
      for (const { name, viewport, colorScheme } of variants) {
        await page.setViewportSize(viewport);
        await setColorScheme(colorScheme);
        await frameScene(scene);
        await page.screenshot({ path: `screenshots/${sceneName}.${name}.png` });
      }
    } catch (error) {
      console.error(
        `scene ${sceneName} failed in ${locale} on ${data} data: ${error}`,
      );
      await page.screenshot({
        path: `test-results/${sceneName}.${locale}-${data}.png`,
      });
      process.exitCode = 1;
    }
  }
  await closePreview();
}

const stopServer = await startPreviewServer();
const results = await Promise.allSettled(
  LOCALES.flatMap(locale =>
    DATA_NAMES.map(data => captureScenes(locale, data)),
  ),
);
await stopServer();
for (const result of results) {
  if (result.status === 'rejected') {
    console.error(result.reason);
    process.exitCode = 1;
  }
}
