import { backup } from './backup';
import { common } from './common';
import { people } from './people';
import { photos } from './photos';
import { projects } from './projects';
import { reminders } from './reminders';
import { reports } from './reports';
import { settings } from './settings';
import { signatures } from './signatures';
import { ui } from './ui';
import { visitTypes } from './visitTypes';
import { visits } from './visits';

export const en = {
  backup,
  common,
  people,
  photos,
  projects,
  reminders,
  reports,
  settings,
  signatures,
  ui,
  visitTypes,
  visits,
};
