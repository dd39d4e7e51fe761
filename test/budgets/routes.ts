/** Every way to open a route: a label, the route's name, and its parameters from `selectSubjects`. */
export const ROUTES = [
  [
    'Projects needing a visit',
    'Tabs',
    () => ({ screen: 'Projects', params: { filter: 'stale' } }),
  ],
  ['People', 'Tabs', () => ({ screen: 'People' })],
  ['Settings', 'Tabs', () => ({ screen: 'Settings' })],
  ['New project', 'ProjectEdit', () => ({})],
  ['Project Edit', 'ProjectEdit', getProjectParams],
  ['Project Detail', 'ProjectDetail', getProjectParams],
  ['Open issues', 'OpenIssues', getProjectParams],
  ['Link person', 'LinkPerson', getProjectParams],
  ['Visit Detail', 'VisitDetail', getVisitParams],
  ['Checklist Edit', 'ChecklistEdit', getVisitParams],
  ['Signature Capture', 'SignatureCapture', getVisitParams],
  ['Photo Markup', 'PhotoMarkup', ({ photo }) => ({ photoId: photo.id })],
  ['New person', 'PersonEdit', getProjectParams],
  ['Person Edit', 'PersonEdit', ({ person }) => ({ personId: person.id })],
  ['Visit Types', 'VisitTypes', () => undefined],
  ['New visit type', 'VisitTypeEdit', getProjectParams],
  [
    'Visit Type Edit',
    'VisitTypeEdit',
    ({ visitType }) => ({ visitTypeId: visitType.id }),
  ],
  ['Prepared by', 'PreparedBy', () => undefined],
].map(([label, name, getParams]) => ({ label, name, getParams }));

function getProjectParams({ project }) {
  return { projectId: project.id };
}

function getVisitParams({ visit }) {
  return { visitId: visit.id };
}
