import { VISIT_TYPES } from '../../../dev/data/demoDirectory';
import type { Scenes } from '../scene';
import {
  addFault,
  executeSql,
  expectControl,
  expectModal,
  expectSaveError,
  expectText,
  fillField,
  tapBack,
  tapControl,
  tapFirst,
  tapRow,
  tapSave,
} from '../steps';
import { createFallbackScenes, EMPTY, TO_PROJECTS, TO_SETTINGS } from './paths';

const TO_TYPES = [...TO_SETTINGS, tapRow('visitTypes.title')];
const TO_TYPE = [
  ...TO_TYPES,
  // A template of the same name is listed below it.
  tapFirst(VISIT_TYPES.inspection.name),
  expectText('visitTypes.editor.checklist'),
];

export const SETTINGS_SCENES: Scenes = {
  settings: { steps: TO_SETTINGS },
  'settings-first-launch': { query: EMPTY, steps: TO_SETTINGS },
  'settings-notifications-denied': {
    query: { notifications: 'denied' },
    steps: [...TO_SETTINGS, expectText('settings.permission.denied')],
    scrollTo: 'settings.reminders',
  },
  'settings-invalid': {
    steps: [
      ...TO_SETTINGS,
      fillField('settings.staleDays', '999'),
      expectText(/365/),
    ],
  },
  ...createFallbackScenes('settings', {
    path: TO_PROJECTS,
    open: tapControl('common.tabs.settings', 'tab'),
  }),
  'prepared-by': {
    steps: [
      ...TO_SETTINGS,
      tapRow('settings.preparedBy'),
      expectText('settings.author.explanation'),
    ],
  },
  'prepared-by-not-saved': {
    steps: [
      ...TO_SETTINGS,
      tapRow('settings.preparedBy'),
      fillField('settings.author.name', 'Sara'),
      addFault('fullStorage'),
      tapSave,
      expectSaveError,
    ],
  },

  'visit-types': {
    statements: ["UPDATE visit_types SET archived = 1 WHERE id = 'type-2'"],
    steps: [...TO_TYPES, expectText('visitTypes.list.archived')],
  },
  'visit-types-empty': {
    query: EMPTY,
    steps: [...TO_TYPES, expectText('visitTypes.list.emptyTitle')],
  },
  'visit-type': { steps: TO_TYPE },
  ...createFallbackScenes('visit-type', {
    // Only a type without visits can be deleted.
    path: [
      ...TO_TYPES,
      expectText('visitTypes.list.intro'),
      executeSql('DELETE FROM visits'),
    ],
    open: tapFirst(VISIT_TYPES.inspection.name),
    deletion: 'DELETE FROM visit_types',
  }),
  'visit-type-new-invalid': {
    steps: [
      ...TO_TYPES,
      tapControl('visitTypes.newType'),
      tapSave,
      expectText('common.validation.required'),
    ],
  },
  'visit-type-not-saved': {
    steps: [...TO_TYPE, addFault('fullStorage'), tapSave, expectSaveError],
  },
  'visit-type-discard': {
    steps: [
      ...TO_TYPE,
      tapFirst('common.actions.remove'),
      tapBack,
      expectModal,
    ],
  },
  'visit-type-delete': {
    statements: ['DELETE FROM projects'],
    steps: [
      ...TO_TYPE,
      tapControl('visitTypes.editor.delete'),
      expectModal,
      expectControl('common.actions.delete'),
    ],
  },
};
