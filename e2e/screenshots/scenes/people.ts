import { PEOPLE } from '../../../dev/data/demoDirectory';
import type { Scenes } from '../scene';
import {
  addFault,
  expectControl,
  expectModal,
  expectSaveError,
  expectText,
  fillField,
  searchFor,
  tapControl,
  tapFirst,
  tapSave,
} from '../steps';
import {
  createFallbackScenes,
  EMPTY,
  PERSON,
  TO_PEOPLE,
  TO_PROJECT,
  TO_PROJECTS,
} from './paths';

const TO_PERSON = [
  ...TO_PEOPLE,
  tapControl(PERSON),
  expectControl('people.delete.action'),
];
const TO_LINK = [
  ...TO_PROJECT,
  tapControl('people.link.title'),
  expectText('people.link.linked'),
];
/** The row comes before its call button, whose name has the person's too. */
const TO_LINKED = [...TO_PROJECT, tapFirst(PERSON), expectModal];

export const PEOPLE_SCENES: Scenes = {
  people: { steps: [...TO_PEOPLE, expectControl(PERSON)] },
  'people-empty': {
    query: EMPTY,
    steps: [...TO_PEOPLE, expectText('people.empty.title')],
  },
  'people-no-results': {
    steps: [
      ...TO_PEOPLE,
      searchFor('zzz'),
      expectText('people.noResults.title'),
    ],
  },
  ...createFallbackScenes('people', {
    path: TO_PROJECTS,
    open: tapControl('common.tabs.people', 'tab'),
  }),

  person: { steps: TO_PERSON },
  'person-projects': { steps: TO_PERSON, scrollTo: 'common.tabs.projects' },
  'person-new-invalid': {
    steps: [
      ...TO_PEOPLE,
      tapControl('people.add'),
      fillField('people.form.email', 'noura@'),
      tapSave,
      expectText('common.validation.email'),
    ],
  },
  'person-not-saved': {
    steps: [
      ...TO_PERSON,
      fillField('people.form.phone', '0501234567'),
      addFault('fullStorage'),
      tapSave,
      expectSaveError,
    ],
  },
  'person-delete': {
    steps: [...TO_PERSON, tapControl('people.delete.action'), expectModal],
  },

  ...createFallbackScenes('person', {
    path: [...TO_PEOPLE, expectControl(PERSON)],
    open: tapControl(PERSON),
    deletion: 'DELETE FROM people',
  }),

  'link-person': { steps: TO_LINK },
  'link-person-role': {
    steps: [...TO_LINK, tapControl(PEOPLE.huda.name), expectModal],
  },
  'link-person-new': {
    steps: [
      ...TO_LINK,
      tapControl('people.link.addNew'),
      expectControl('people.form.saveAndLink'),
    ],
  },
  ...createFallbackScenes('link-person', {
    path: TO_PROJECT,
    open: tapControl('people.link.title'),
  }),
  'linked-person': { steps: TO_LINKED },
  'linked-person-role': {
    steps: [
      ...TO_LINKED,
      tapControl('people.role.edit'),
      expectText('people.role.hint'),
    ],
  },
  'linked-person-unlink': {
    steps: [
      ...TO_LINKED,
      tapControl('people.unlink.action'),
      expectText('people.unlink.message'),
    ],
  },
};
