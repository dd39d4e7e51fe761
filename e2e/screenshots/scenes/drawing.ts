import type { Scenes, Step } from '../scene';
import {
  addFault,
  drawOn,
  executeSql,
  expectControl,
  expectDeleted,
  expectLoadError,
  expectModal,
  expectSaveError,
  expectSkeleton,
  expectText,
  tapControl,
  tapBack,
  tapSave,
} from '../steps';
import {
  createFallbackScenes,
  DELETE_VISIT,
  expectLimitMessage,
  selectFreeRows,
  PERSON,
  TO_PROJECT,
  TO_VISIT,
  VISIT,
  VISIT_ID,
} from './paths';

const openMarkedPhoto = tapControl(t =>
  t('visits.photos.markedPhoto', { number: 1 }),
);
const expectCanvas: Step = ({ page }) => page.locator('canvas').waitFor();
const TO_MARKUP = [...TO_VISIT, openMarkedPhoto, expectCanvas];
const TO_SIGNATURE = [
  ...TO_VISIT,
  tapControl('visits.addAttendee'),
  expectCanvas,
];
const TO_SIGNED = [
  ...TO_SIGNATURE,
  tapControl(PERSON, 'radio'),
  drawOn('signatures.pad'),
];
const TO_ATTENDEE = [...TO_VISIT, tapControl(PERSON), expectModal];
/** Copies the visit's first attendee until the list is full. */
const FILL_ATTENDEES = `
  ${selectFreeRows('attendances', 'attendances')}
  INSERT INTO attendances (id, visit_id, name, signature_path, signed_at, utc_offset_minutes)
  SELECT id || number, visit_id, name, 'signatures/' || number || '.png', signed_at, utc_offset_minutes
  FROM copies, attendances WHERE id = '${VISIT_ID}-attendance-0'`;

export const DRAWING_SCENES: Scenes = {
  markup: { steps: TO_MARKUP },
  'markup-original': {
    steps: [
      ...TO_MARKUP,
      tapControl('photos.versions.original', 'radio'),
      expectCanvas,
    ],
  },
  'markup-missing-file': {
    statements: [
      `UPDATE photos SET original_path = 'photos/missing.jpg', marked_path = 'photos/missing-marked.jpg' WHERE id = '${VISIT_ID}-photo-0'`,
    ],
    steps: [
      ...TO_VISIT,
      openMarkedPhoto,
      expectText('photos.imageStatus.missing'),
    ],
  },
  'markup-marks-lost': {
    statements: [
      `UPDATE photos SET marked_path = 'photos/missing.jpg' WHERE id = '${VISIT_ID}-photo-0'`,
    ],
    steps: [...TO_MARKUP, expectText('photos.marksLost')],
  },
  'markup-not-saved': {
    steps: [
      ...TO_MARKUP,
      tapControl('common.actions.clear'),
      addFault('fullStorage'),
      tapSave,
      expectSaveError,
    ],
  },
  'markup-discard': {
    steps: [
      ...TO_MARKUP,
      tapControl('common.actions.clear'),
      tapControl('common.actions.close'),
      expectModal,
    ],
  },
  'markup-delete': {
    steps: [...TO_MARKUP, tapControl('photos.delete.action'), expectModal],
  },

  'markup-loading': {
    steps: [
      ...TO_VISIT,
      addFault('stalledDatabase'),
      openMarkedPhoto,
      expectSkeleton,
    ],
  },
  'markup-error': {
    steps: [
      ...TO_VISIT,
      addFault('failedRead'),
      openMarkedPhoto,
      expectLoadError,
    ],
  },
  'markup-deleted': {
    steps: [
      ...TO_VISIT,
      executeSql('DELETE FROM photos'),
      openMarkedPhoto,
      expectDeleted,
    ],
  },

  signature: { steps: TO_SIGNATURE },
  'signature-signed': { steps: TO_SIGNED },
  'signature-locating': {
    query: { location: 'timeout' },
    steps: TO_SIGNATURE,
    scrollTo: 'signatures.signAbove',
  },
  'signature-location-denied': {
    query: { location: 'denied' },
    steps: [...TO_SIGNATURE, expectText('projects.location.denied')],
    scrollTo: 'projects.location.denied',
  },
  'signature-directory': {
    steps: [...TO_SIGNATURE, tapControl('signatures.directory'), expectModal],
  },
  'signature-not-saved': {
    steps: [
      ...TO_SIGNED,
      addFault('fullStorage'),
      tapControl('common.actions.confirm'),
      expectSaveError,
    ],
  },
  'signature-discard': { steps: [...TO_SIGNED, tapBack, expectModal] },
  'signature-limit': {
    steps: [
      ...TO_VISIT,
      executeSql(FILL_ATTENDEES),
      tapControl('visits.addAttendee'),
      expectText('signatures.limitReached'),
    ],
  },

  ...createFallbackScenes('signature', {
    path: TO_VISIT,
    open: tapControl('visits.addAttendee'),
    deletion: DELETE_VISIT,
  }),

  attendee: { steps: TO_ATTENDEE },
  'attendee-limit': {
    statements: [FILL_ATTENDEES],
    steps: [
      ...TO_PROJECT,
      tapControl(VISIT),
      tapControl('visits.addAttendee'),
      expectLimitMessage('attendances'),
    ],
  },
  'attendee-delete': {
    steps: [
      ...TO_ATTENDEE,
      tapControl('signatures.delete.action'),
      expectControl('common.actions.delete'),
    ],
  },
};
