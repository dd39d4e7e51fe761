export const settings = {
  visits: 'Visits',
  visitTypesHint: 'The checklists that visits start with',
  typeCount_one: '{{count}} type',
  typeCount_other: '{{count}} types',
  preparedBy: 'Prepared by',
  preparedByHint: 'Add your name to reports',
  author: {
    explanation:
      'Your name and company appear on every report you share. Leave them empty to leave them out.',
    name: 'Name',
    company: 'Company',
  },
  reminders: 'Reminders',
  staleDays: 'Needs a visit after',
  daysUnit_one: 'day',
  daysUnit_other: 'days',
  notifications: 'Notifications',
  permission: {
    denied: 'Notifications are off in your phone’s settings',
    bannerOnly: 'Reminders show only as a banner on the Projects tab.',
    notRequested: 'Your phone needs your permission to show reminders',
    allow: 'Allow',
  },
  language: 'Language',
  languageNote: 'Jawla follows your phone: Arabic or English',
  privacy: 'Private by design',
  privacyNote:
    'No account, no network, no analytics. An exported backup is the only other copy of your records.',
  version: 'Jawla {{version}}',
};
