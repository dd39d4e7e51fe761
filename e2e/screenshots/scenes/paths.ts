import { PEOPLE } from '../../../dev/data/demoDirectory';
import type { Label, Scene, Scenes, Step } from '../scene';
import {
  addFault,
  executeSql,
  expectControl,
  expectDeleted,
  expectLoadError,
  expectSkeleton,
  expectText,
  tapControl,
} from '../steps';

export const EMPTY = { data: 'empty' } as const;
export const PROJECT: Label = /PS-003/;
export const VISIT: Label = t => t('common.visitNumber', { number: 12 });
export const VISIT_ID = 'PS-003-visit-12';
export const DELETE_VISIT = `DELETE FROM visits WHERE id = '${VISIT_ID}'`;
export const PERSON = PEOPLE.noura.name;

export const TO_PROJECTS = [expectControl(PROJECT)];
export const TO_PROJECT = [tapControl(PROJECT), expectControl(VISIT)];
export const TO_VISIT = [
  tapControl(PROJECT),
  tapControl(VISIT),
  expectText('signatures.attendees'),
];
export const TO_PEOPLE = [tapControl('common.tabs.people', 'tab')];
export const TO_SETTINGS = [
  tapControl('common.tabs.settings', 'tab'),
  expectText('settings.privacy'),
];

interface ScreenEntry {
  /** The steps to the screen before it. */
  path: Step[];
  open: Step;
  /** SQL that deletes the screen's record, when it shows one. */
  deletion?: string;
}

/** The loading, error and deleted states that every screen with a query has. */
export function createFallbackScenes(
  name: string,
  { path, open, deletion }: ScreenEntry,
): Scenes {
  const createScene = (cause: Step, expectation: Step): Scene => ({
    steps: [...path, cause, open, expectation],
  });
  return {
    [`${name}-loading`]: createScene(
      addFault('stalledDatabase'),
      expectSkeleton,
    ),
    [`${name}-error`]: createScene(addFault('failedRead'), expectLoadError),
    ...(deletion && {
      [`${name}-deleted`]: createScene(executeSql(deletion), expectDeleted),
    }),
  };
}
