import { PEOPLE } from '../../../dev/data/demoDirectory';
import { VISIT_LIMITS } from '../../../src/domain/limits';
import type { VisitLimitName } from '../../../src/domain/limits';
import type { Label, Scene, Scenes, Step } from '../scene';
import {
  addFault,
  chooseFile,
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

export const TO_FAILED_PHOTO = [
  ...TO_VISIT,
  chooseFile('visits.gallery', () => ({
    name: 'site.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  })),
  expectText('visits.photos.unreadable'),
];

/** The start of an INSERT whose table `copies` has one `number` for each row that the visit can still take. */
export function selectFreeRows(
  tableName: string,
  limitName: VisitLimitName,
): string {
  return `WITH RECURSIVE copies (number) AS (
    SELECT COUNT(*) + 1 FROM ${tableName} WHERE visit_id = '${VISIT_ID}'
    UNION ALL SELECT number + 1 FROM copies WHERE number < ${VISIT_LIMITS[limitName]}
  )`;
}

export function expectLimitMessage(limitName: VisitLimitName): Step {
  return expectText(t =>
    t(`common.errors.limits.${limitName}`, { limit: VISIT_LIMITS[limitName] }),
  );
}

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
