import type { Scenes } from './scene';
import { BACKUP_SCENES } from './scenes/backup';
import { DRAWING_SCENES } from './scenes/drawing';
import { PEOPLE_SCENES } from './scenes/people';
import { PROJECT_SCENES } from './scenes/projects';
import { SETTINGS_SCENES } from './scenes/settings';
import { VISIT_SCENES } from './scenes/visits';

/** Every screen, sheet and dialog in each of its states, by name. */
export const SCENES: Scenes = {
  ...PROJECT_SCENES,
  ...VISIT_SCENES,
  ...DRAWING_SCENES,
  ...PEOPLE_SCENES,
  ...SETTINGS_SCENES,
  ...BACKUP_SCENES,
};
