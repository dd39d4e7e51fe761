export const visits = {
  title: 'Visit',
  moreActions: 'More actions',
  camera: 'Camera',
  gallery: 'Gallery',
  addAttendee: 'Add attendee',
  lastEdited: 'Last edited {{time}}',
  changesNotSaved: 'Your last change was not saved',
  unstoredText: {
    tooLong:
      'A note is too long to save. Shorten it, or leave and lose what has not been saved.',
    newItem: 'The item you typed has not been added to the checklist.',
  },
  date: {
    change: 'Change',
    sheetTitle: 'Date and time',
    date: 'Date',
    time: 'Time',
    siteTime: 'Site time, {{offset}}',
    future: 'A visit cannot be in the future. Choose an earlier date or time.',
  },
  notes: { label: 'Notes', placeholder: 'What did you see on site?' },
  checklist: {
    title: 'Checklist',
    progress: 'Checklist progress',
    empty: 'No items yet. Add what you are checking on this visit.',
    newItemPlaceholder: 'What needs checking?',
    changeNotSaved: 'Your change to “{{label}}” was not saved. {{cause}}',
  },
  issue: {
    flag: 'Flag as issue: {{label}}',
    unflag: 'Remove flag: {{label}}',
    note: 'Note: {{label}}',
    notePlaceholder: 'Describe what you found',
    takePhoto: 'Take photo: {{label}}',
    fixedIn: 'Fixed in visit {{number}}',
  },
  photos: {
    title: 'Photos',
    empty:
      'No photos yet. Take one with the camera, then tap it to mark it up.',
    markedPhoto: 'Photo {{number}}, marked up',
    added_one: '{{count}} photo added',
    added_other: '{{count}} photos added',
    markUp: 'Mark up',
    retry: 'Retry photo {{number}}',
    remove: 'Remove photo {{number}}',
    removeTitle: 'Remove this photo?',
    removeMessage:
      'It has not been saved to the visit. A photo from the camera has no other copy.',
    notSaved_one: '{{count}} photo was not saved',
    notSaved_other: '{{count}} photos were not saved',
    unreadable:
      'The file is damaged or is not an image. Remove it under Photos, then take or choose the photo again.',
    skipped_one: '{{count}} photo was left out. {{cause}}',
    skipped_other: '{{count}} photos were left out. {{cause}}',
    camera: {
      deniedTitle: 'Camera access is off',
      deniedMessage:
        'To take site photos, allow Jawla to use the camera in your phone’s settings.',
      unavailable:
        'The camera could not be opened. Try again, or choose a photo from the gallery.',
    },
    gallery: {
      deniedTitle: 'Photo access is off',
      deniedMessage:
        'To add photos from the gallery, allow Jawla to use them in your phone’s settings.',
      unavailable:
        'The gallery could not be opened. Try again, or use the camera.',
    },
  },
  delete: {
    action: 'Delete visit',
    title: 'Delete visit {{number}}?',
    message: 'This also deletes {{contents}}. It cannot be undone.',
    notes: 'its notes',
    reopenedIssues_one:
      '{{count}} issue that was fixed in this visit will reopen.',
    reopenedIssues_other:
      '{{count}} issues that were fixed in this visit will reopen.',
    removedIssues_one:
      '{{count}} issue that is recorded only in this visit will disappear.',
    removedIssues_other:
      '{{count}} issues that are recorded only in this visit will disappear.',
  },
};
