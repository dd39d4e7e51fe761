import { describe, test } from 'node:test';
import { openScenePlayer } from './screenshots/scene';
import { SCENES } from './screenshots/scenes';
import { checkAccessibility, checkContrast } from './support/accessibility';

void describe(
  'every scene is accessible in both themes, with no warning and no outside request',
  { concurrency: true },
  () => {
    for (const locale of ['en', 'ar'] as const) {
      void test(`in ${locale}`, { concurrency: 1 }, async context => {
        const { page, playScene, setColorScheme, frameScene, closePreview } =
          await openScenePlayer(locale);
        try {
          for (const [name, scene] of Object.entries(SCENES)) {
            await context.test(name, async () => {
              await setColorScheme('light');
              await playScene(scene);
              await frameScene(scene);
              await checkAccessibility(page);

              await setColorScheme('dark');
              await frameScene(scene);
              await checkContrast(page);
            });
          }
        } finally {
          await closePreview();
        }
      });
    }
  },
);
