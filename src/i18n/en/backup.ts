export const backup = {
  sectionTitle: 'Your data',
  keepOpen: 'Keep Jawla open until this finishes.',
  size: { megabytes: '{{size}} MB', gigabytes: '{{size}} GB' },
  shortfall:
    'The phone needs {{size}} more free space. Free some space and try again.',
  export: {
    action: 'Export backup',
    share: 'Share backup',
    lastExported: 'Last exported {{date}}',
    neverExported: 'Not exported yet',
    saving: 'Saving the file…',
    progress: 'Preparing backup',
    saved: 'Backup saved',
    shared: 'Backup shared',
    failed: 'Backup not exported',
    missingFiles_one:
      '{{count}} photo or signature file is no longer on this phone. The backup has its details, but not the image.',
    missingFiles_other:
      '{{count}} photo or signature files are no longer on this phone. The backup has their details, but not the images.',
    unsavedWork:
      'Some text or photos could not be saved on this phone, so the backup does not have them. Retry them in their visit, then export again.',
    overLimit:
      'This backup is larger than Jawla can import. Keep it, and keep this phone’s data. For a backup that imports, delete completed projects and export again.',
  },
  import: {
    action: 'Import backup',
    hint: 'Replaces all current data',
    opening: 'Opening the file…',
    checking: 'Checking backup',
    title: 'Import this backup?',
    exportedAt: 'Exported {{date}}',
    columns: { backup: 'Backup', phone: 'This phone' },
    rows: {
      projects: 'Projects',
      visits: 'Visits',
      photos: 'Photos',
      signatures: 'Signatures',
      people: 'People',
      visitTypes: 'Visit types',
    },
    backupCount: '{{label}}: {{backupCount}} in the backup',
    bothCounts:
      '{{label}}: {{backupCount}} in the backup, {{phoneCount}} on this phone',
    warning: 'This replaces all current data',
    newerVisits_one:
      '{{count}} visit on this phone is newer than the backup. Export first to keep a copy of it.',
    newerVisits_other:
      '{{count}} visits on this phone are newer than the backup. Export first to keep a copy of them.',
    damagedPhone:
      'This phone’s records cannot be read. Their file and photos are kept on the phone, out of use.',
    missingFiles_one: '{{count}} image is not in this backup',
    missingFiles_other: '{{count}} images are not in this backup',
    missingFilesDetail: 'Already missing when the backup was exported.',
    progress: 'Importing backup',
    done: 'Backup imported',
    failed: 'Backup not imported',
    unchanged: 'Nothing on this phone was changed.',
    chooseAnother: 'Choose another file',
  },
  refusals: {
    unreadableFile:
      'This file is empty or could not be opened. If it is in cloud storage, download it to the phone first.',
    notZip:
      'This file is not a zip. Choose the .zip file that Jawla exported; its name starts with jawla-backup.',
    damagedArchive:
      'This file is damaged or incomplete. Copy it to the phone again, or choose another backup.',
    notBackup:
      'This zip is not a Jawla backup. Choose the file whose name starts with jawla-backup.',
    newerVersion:
      'This backup is from a newer Jawla. Update the app, then try again.',
    invalidRecords:
      'The records in this backup are damaged. Export it again from the original phone, or choose another backup.',
    missingFiles:
      '{{files}} Export the backup again from the original phone, or choose another one.',
    dataTooLarge:
      'The records in this backup take more than {{dataLimit}}, which is the most that Jawla can import. Choose a smaller backup.',
    tooManyEntries:
      'This zip holds more than {{entryLimit}} files, which is the most that Jawla can import. Choose a smaller backup.',
  },
  missingPhotos_one: '{{count}} photo is missing from this file.',
  missingPhotos_other: '{{count}} photos are missing from this file.',
  missingSignatures_one: '{{count}} signature is missing from this file.',
  missingSignatures_other: '{{count}} signatures are missing from this file.',
  recovery: {
    updateTitle: 'Update Jawla',
    updateMessage:
      'Your records were saved by a newer version of Jawla. They are safe: install the latest version to open them. Do not uninstall the app, because that deletes them.',
    storageFullTitle: 'No space to open your records',
    unreadableTitle: 'Jawla cannot read your records',
    unreadableMessage:
      'Nothing has been deleted. Try again, or restart the phone. If that does not help, import your latest backup. Do not uninstall the app.',
    screenErrorTitle: 'This screen stopped working',
    appErrorTitle: 'Jawla stopped working',
    crashMessage:
      'Your saved records are safe. Try again, and restart the app if it keeps happening.',
  },
};
