import type { Scenes } from '../scene';
import {
  addFault,
  expectControl,
  expectLoadError,
  expectModal,
  expectSaveError,
  expectSkeleton,
  expectText,
  fillField,
  searchFor,
  tapControl,
  tapBack,
  tapSave,
} from '../steps';
import {
  createFallbackScenes,
  EMPTY,
  PROJECT,
  TO_PROJECT,
  TO_PROJECTS,
} from './paths';

const DELETION = "DELETE FROM projects WHERE id = 'PS-003'";
const TO_NEW = [tapControl('projects.list.add')];
const TO_EDIT = [
  tapControl(PROJECT),
  tapControl('projects.form.editTitle'),
  expectControl('projects.deletion.action'),
];
const TO_FIRST_PROJECT = [
  ...TO_NEW,
  fillField('projects.form.name', 'Tower B'),
  tapSave,
  expectText('projects.timeline.emptyMessage'),
];
const openIssues = tapControl(t => t('common.counts.openIssues', { count: 1 }));
const locate = tapControl('projects.location.use');

export const PROJECT_SCENES: Scenes = {
  projects: { steps: TO_PROJECTS },
  'projects-loading': { faults: ['stalledPageRead'], steps: [expectSkeleton] },
  'projects-empty': {
    query: EMPTY,
    steps: [expectText('projects.list.emptyTitle')],
  },
  'projects-stale': {
    steps: [
      tapControl(t => t('projects.list.staleBanner', { count: 2 })),
      expectText('projects.list.needsVisit'),
    ],
  },
  'projects-no-results': {
    steps: [searchFor('zzz'), expectText('projects.list.noResults')],
  },
  'projects-error': {
    steps: [
      ...TO_PROJECTS,
      addFault('failedRead'),
      searchFor('z'),
      expectLoadError,
    ],
  },

  project: { steps: TO_PROJECT },
  'project-timeline': { steps: TO_PROJECT, scrollTo: 'projects.detail.visits' },
  'project-empty': { query: EMPTY, steps: TO_FIRST_PROJECT },
  'project-completed': {
    steps: [tapControl(/SB-07/), expectText('projects.detail.completedDetail')],
  },
  'project-no-maps': {
    query: { maps: 'missing' },
    steps: [
      ...TO_PROJECT,
      tapControl('projects.detail.openInMaps'),
      expectText('projects.detail.noMapsApp'),
    ],
  },
  ...createFallbackScenes('project', {
    path: TO_PROJECTS,
    open: tapControl(PROJECT),
    deletion: DELETION,
  }),

  'project-new': { steps: [...TO_NEW, expectControl('common.actions.save')] },
  'project-edit': { steps: TO_EDIT },
  'project-edit-invalid': {
    steps: [
      ...TO_EDIT,
      fillField('projects.form.lat', '95'),
      expectText('common.validation.latitudeRange'),
    ],
    scrollTo: 'projects.form.location',
  },
  'project-edit-located': {
    steps: [...TO_NEW, locate],
    scrollTo: 'projects.form.location',
  },
  'project-edit-locating': {
    query: { location: 'timeout' },
    steps: [...TO_NEW, locate, expectText('projects.location.busy')],
    scrollTo: 'projects.form.location',
  },
  'project-edit-location-denied': {
    query: { location: 'denied' },
    steps: [...TO_NEW, locate, expectText('projects.location.denied')],
    scrollTo: 'projects.location.denied',
  },
  'project-edit-not-saved': {
    steps: [...TO_EDIT, addFault('fullStorage'), tapSave, expectSaveError],
  },
  'project-edit-discard': {
    steps: [
      ...TO_EDIT,
      fillField('projects.form.code', 'PS-4'),
      tapBack,
      expectModal,
    ],
  },
  ...createFallbackScenes('project-edit', {
    path: TO_PROJECT,
    open: tapControl('projects.form.editTitle'),
    deletion: DELETION,
  }),
  'project-delete': {
    steps: [...TO_EDIT, tapControl('projects.deletion.action'), expectModal],
  },

  issues: {
    steps: [...TO_PROJECT, openIssues, expectText('projects.issues.hint')],
  },
  'issues-empty': {
    steps: [
      ...TO_PROJECT,
      openIssues,
      tapControl(t => t('common.issue.lastRecorded', { number: 12 })),
      expectText('signatures.attendees'),
      ({ page }) => page.getByRole('checkbox').last().click(),
      tapBack,
      expectText('projects.issues.emptyTitle'),
    ],
  },

  'new-visit': {
    steps: [
      ...TO_PROJECT,
      tapControl('projects.detail.newVisit'),
      expectText('visitTypes.newVisit.lastUsed'),
    ],
  },
  'new-visit-templates': {
    query: EMPTY,
    steps: [
      ...TO_FIRST_PROJECT,
      tapControl('projects.detail.newVisit'),
      expectText('visitTypes.newVisit.templateHint'),
    ],
  },
  'new-visit-loading': {
    steps: [
      ...TO_PROJECT,
      addFault('stalledDatabase'),
      tapControl('projects.detail.newVisit'),
      expectSkeleton,
    ],
  },
  'new-visit-error': {
    steps: [
      ...TO_PROJECT,
      addFault('failedRead'),
      tapControl('projects.detail.newVisit'),
      expectLoadError,
    ],
  },
  'new-visit-not-saved': {
    steps: [
      ...TO_PROJECT,
      addFault('fullStorage'),
      tapControl('projects.detail.newVisit'),
      tapControl(t => t('visitTypes.newVisit.lastUsed')),
      expectSaveError,
    ],
  },
};
