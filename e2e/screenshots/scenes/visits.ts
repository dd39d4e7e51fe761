import { createPhotoFile } from '../../support/files';
import { FLANGE_LABEL } from '../../../dev/data/demoDirectory';
import type { Scenes } from '../scene';
import {
  addFault,
  chooseFile,
  executeSql,
  expectControl,
  expectModal,
  expectText,
  fillField,
  tapControl,
  tapFirst,
  tapRow,
} from '../steps';
import {
  createFallbackScenes,
  DELETE_VISIT,
  expectLimitMessage,
  selectFreeRows,
  TO_FAILED_PHOTO,
  TO_PROJECT,
  TO_VISIT,
  VISIT,
  VISIT_ID,
} from './paths';

const CLEAR_VISIT = [
  ...['photos', 'checklist_items', 'attendances'].map(
    table => `DELETE FROM ${table} WHERE visit_id = '${VISIT_ID}'`,
  ),
  `UPDATE visits SET notes = NULL WHERE id = '${VISIT_ID}'`,
];
const TO_EDITOR = [
  ...TO_VISIT,
  tapControl('common.actions.edit'),
  expectText('visitTypes.items.hint'),
];
const FILL_PHOTOS = `${selectFreeRows('photos', 'photos')}
  INSERT INTO photos (id, visit_id, project_id, original_path, taken_at, width, height)
  SELECT 'copy-' || number, visit_id, project_id, original_path, taken_at, width, height
  FROM copies, (SELECT * FROM photos WHERE visit_id = '${VISIT_ID}' LIMIT 1)`;
const FILL_CHECKLIST = `${selectFreeRows('checklist_items', 'checklistItems')}
  INSERT INTO checklist_items (id, visit_id, project_id, label, done, sort_order)
  SELECT 'copy-' || copies.number, id, project_id, copies.number, 0, copies.number
  FROM copies, visits WHERE id = '${VISIT_ID}'`;
const tickIssue = tapControl(FLANGE_LABEL, 'checkbox');
const shareReport = tapControl('reports.share');

export const VISIT_SCENES: Scenes = {
  visit: { steps: TO_VISIT },
  'visit-checklist': { steps: TO_VISIT, scrollTo: 'visits.checklist.title' },
  'visit-photos': { steps: TO_VISIT, scrollTo: 'visits.photos.title' },
  'visit-attendees': { steps: TO_VISIT, scrollTo: 'signatures.attendees' },
  'visit-empty': { statements: CLEAR_VISIT, steps: TO_VISIT },
  'visit-issue-fixed': {
    steps: [
      ...TO_VISIT,
      tickIssue,
      expectText(t => t('visits.issue.fixedIn', { number: 12 })),
    ],
    scrollTo: t => t('visits.issue.fixedIn', { number: 12 }),
  },
  'visit-new-item': {
    steps: [
      ...TO_VISIT,
      tapControl('visitTypes.items.add'),
      fillField('visitTypes.items.newItem', 'PRV-2'),
    ],
  },
  'visit-item-limit': {
    steps: [
      ...TO_VISIT,
      executeSql(FILL_CHECKLIST),
      tapControl('visitTypes.items.add'),
      fillField('visitTypes.items.newItem', 'PRV-2'),
      ({ page }) => page.keyboard.press('Enter'),
      expectLimitMessage('checklistItems'),
    ],
    scrollTo: t => t('common.issue.openSince', { number: 11 }),
  },
  'visit-photo-limit': {
    steps: [
      ...TO_VISIT,
      executeSql(FILL_PHOTOS),
      tapControl('visits.camera'),
      expectLimitMessage('photos'),
    ],
  },
  'visit-not-saved': {
    steps: [
      ...TO_VISIT,
      addFault('fullStorage'),
      tickIssue,
      expectText('visits.changesNotSaved'),
    ],
  },
  'visit-photo-saving': {
    steps: [
      ...TO_VISIT,
      addFault('stalledResize'),
      chooseFile('visits.camera', () =>
        createPhotoFile({ width: 80, height: 60 }),
      ),
      expectText('common.saveStatus.saving'),
    ],
    scrollTo: 'visits.photos.title',
  },
  'visit-photo-failed': {
    steps: TO_FAILED_PHOTO,
    scrollTo: 'visits.photos.title',
  },
  'visit-photo-remove': {
    steps: [
      ...TO_FAILED_PHOTO,
      tapControl(t => t('visits.photos.remove', { number: 7 })),
      expectModal,
    ],
  },
  'visit-missing-files': {
    statements: [
      `UPDATE photos SET original_path = 'photos/missing-' || id || '.jpg' WHERE visit_id = '${VISIT_ID}'`,
      `UPDATE attendances SET signature_path = 'signatures/missing-' || id || '.png' WHERE visit_id = '${VISIT_ID}'`,
    ],
    steps: [...TO_VISIT, expectText('common.media.missing')],
    scrollTo: 'visits.photos.title',
  },
  'visit-camera-denied': {
    query: { camera: 'denied' },
    steps: [...TO_VISIT, tapControl('visits.camera'), expectModal],
  },
  'visit-date': {
    steps: [...TO_VISIT, tapRow('visits.date.change'), expectModal],
  },
  'visit-date-input': {
    steps: [
      ...TO_VISIT,
      tapRow('visits.date.change'),
      tapRow('visits.date.time'),
    ],
  },
  'visit-menu': {
    steps: [...TO_VISIT, tapControl('visits.moreActions'), expectModal],
  },
  'visit-delete': {
    steps: [
      ...TO_VISIT,
      tapControl('visits.moreActions'),
      tapControl('visits.delete.action'),
      expectControl('common.actions.delete'),
    ],
  },
  ...createFallbackScenes('visit', {
    path: TO_PROJECT,
    open: tapControl(VISIT),
    deletion: DELETE_VISIT,
  }),

  'checklist-edit': { steps: TO_EDITOR },
  'checklist-edit-undo': {
    steps: [
      ...TO_EDITOR,
      tapFirst('common.actions.remove'),
      expectControl('common.actions.undo'),
    ],
  },
  'checklist-edit-remove-issue': {
    steps: [...TO_EDITOR, tapRow('common.actions.remove'), expectModal],
  },

  ...createFallbackScenes('checklist-edit', {
    path: TO_VISIT,
    open: tapControl('common.actions.edit'),
    deletion: DELETE_VISIT,
  }),

  'report-progress': {
    statements: CLEAR_VISIT,
    faults: ['stalledPdf'],
    steps: [
      ...TO_VISIT,
      shareReport,
      expectText('reports.progress.converting'),
    ],
  },
  'report-failed': {
    statements: CLEAR_VISIT,
    faults: ['failedPdf'],
    steps: [...TO_VISIT, shareReport, expectText('reports.errors.title')],
  },
};
