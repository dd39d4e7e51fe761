export const visitTypes = {
  title: 'Visit Types',
  newType: 'New visit type',
  noItems: 'No checklist items',
  newVisit: {
    carryOver_one: 'Carry over {{count}} open issue',
    carryOver_other: 'Carry over {{count}} open issues',
    lastUsed: 'last used',
    templateHint:
      'Start from a template. You can change its checklist at any time.',
  },
  list: {
    intro: 'Each visit starts with a copy of its type’s checklist.',
    emptyTitle: 'No visit types yet',
    emptyMessage:
      'A type gives each new visit its checklist. Add a template, or make your own.',
    templates: 'Templates',
    archived: 'Archived',
    restore: 'Restore',
    restoreType: 'Restore {{name}}',
  },
  editor: {
    title: 'Edit visit type',
    name: 'Name',
    namePlaceholder: 'Such as Safety walk',
    checklist: 'Default checklist',
    emptyChecklist:
      'Add what you check on every visit of this type. You can also add items during a visit.',
    saveAndStart: 'Save and start visit',
    delete: 'Delete visit type',
    deleteTitle: 'Delete “{{name}}”?',
    deleteMessage:
      'No visit uses this type. Its default checklist is deleted with it, and this cannot be undone.',
    archive: 'Archive visit type',
    restore: 'Restore visit type',
    invalidItems: 'Correct the items marked in red, then save.',
    archived: '“{{name}}” is archived and hidden from New visit.',
    inUse_one:
      '{{count}} visit uses this type, so it cannot be deleted. Changes here apply only to new visits.',
    inUse_other:
      '{{count}} visits use this type, so it cannot be deleted. Changes here apply only to new visits.',
  },
  items: {
    newItem: 'New item',
    newItemPlaceholder: 'Add an item',
    add: 'Add item',
    label: 'Item text',
    renameHint: 'Renames the item',
    remove: 'Remove {{label}}',
    removed: 'Removed “{{label}}”',
    reorder: 'Reorder {{label}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moved: 'Moved to position {{position}} of {{itemCount}}',
    hint: 'Tap an item to rename it. Drag its handle to move it.',
    limit:
      'A checklist holds up to {{limit}} items. Remove one to add another.',
  },
  checklistEdit: {
    title: 'Edit checklist',
    empty: 'This visit has no checklist items. Add the first one below.',
    removeTitle: 'Remove “{{label}}”?',
    issueDisappears:
      'This issue is recorded only here, so it will disappear from the project.',
    issueReopens:
      'This issue was fixed only in this visit, so it will be open again.',
    issueStays: 'The issue stays in the other visits that record it.',
    noteDeleted: 'The item’s note will be deleted.',
    photosStay_one: 'Its photo stays in the visit.',
    photosStay_other: 'Its {{count}} photos stay in the visit.',
    isDone: 'Done',
    hasNote: 'Note',
  },
  templates: {
    inspection: {
      name: 'Inspection',
      labels: [
        'Site access is safe and clear',
        'Permits are valid and on site',
        'Protective equipment is in use',
        'Work matches the approved drawings',
        'Materials are approved and stored properly',
        'Equipment is in good condition',
        'No visible damage, leaks or defects',
        'Work area is clean and tidy',
      ],
    },
    progressReview: {
      name: 'Progress review',
      labels: [
        'Actions from the last visit are closed',
        'Progress is checked against the schedule',
        'Completed quantities are recorded',
        'Crew and equipment are sufficient',
        'Material deliveries are on time',
        'Delays and their causes are recorded',
        'Next steps and dates are agreed',
      ],
    },
    handover: {
      name: 'Handover',
      labels: [
        'All work in scope is complete',
        'Snag list items are closed',
        'Testing and commissioning are passed',
        'As-built drawings are delivered',
        'Manuals and warranties are delivered',
        'Operators are trained',
        'Keys and spare parts are handed over',
        'Site is cleared and cleaned',
        'Client has signed the acceptance',
      ],
    },
  },
};
