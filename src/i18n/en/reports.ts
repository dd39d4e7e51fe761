export const reports = {
  share: 'Share report',
  visitTitle: 'Site visit report',
  projectTitle: 'Project report',
  date: 'Date',
  reportDate: 'Report date',
  client: 'Client',
  preparedBy: 'Prepared by',
  lastEdited: 'Last edited {{time}}, after signing.',
  description: 'Description',
  issue: {
    fixed: 'Fixed',
    new: 'New issue',
    fixedAtVisit: 'Fixed in this visit',
    fixedCount_one: '{{count}} issue fixed',
    fixedCount_other: '{{count}} issues fixed',
  },
  photoNumbers_one: 'Photo {{numbers}}',
  photoNumbers_other: 'Photos {{numbers}}',
  photosShown: '{{shownPhotoCount}} of {{photoCount}} photos',
  olderPhotosOmitted:
    'Photos are shown for the newest {{visitCount}} visits. Those of earlier visits ({{omittedPhotoCount}}) are in each visit’s own report.',
  notesShortened: 'The full notes are in the visit’s own report.',
  signature: 'Signature',
  photoMissing: 'Photo not available',
  signatureMissing: 'Signature image not available',
  emptyVisit:
    'No checklist, notes, photos or signatures were recorded in this visit.',
  emptyProject: 'No visits have been recorded yet.',
  progress: {
    title: 'Preparing the report',
    collecting: 'Collecting the records…',
    images: 'Adding image {{imageNumber}} of {{imageCount}}…',
    converting: 'Creating the PDF…',
  },
  errors: {
    title: 'The report was not shared',
    invalidText:
      'Some text is too long to save, so it would be missing from the report. Shorten the text marked in red, then share again.',
    unsavedPhotos:
      'Visit {{number}} has photos that could not be saved, so the report would be incomplete. Retry, or remove them under Photos in the visit.',
    timeout:
      'Creating the PDF took too long. Close other apps, keep Jawla open and try again.',
    conversion:
      'The phone could not create the PDF. Try again, and restart the app if it keeps happening.',
    shareSheet:
      'The phone could not open the list of apps to share with. Try again.',
  },
};
