export const people = {
  add: 'Add person',
  search: 'Search name, company or phone',
  showMore: 'Show more ({{hiddenCount}})',
  filters: {
    all: 'All',
    client: 'Clients',
    contractor: 'Contractors',
    other: 'Other',
  },
  empty: {
    title: 'No people yet',
    message:
      'Add a client or contractor once, then link them to any project and pick them when they sign.',
  },
  noResults: {
    title: 'No people found',
    message: 'Try another name, company, phone number or email.',
    filteredMessage: 'No one of this kind matches. Look through all people.',
    showAll: 'Show all people',
    add: 'Add as a new person',
  },
  form: {
    newTitle: 'New person',
    editTitle: 'Edit person',
    name: 'Name',
    kind: 'Kind',
    company: 'Company',
    phone: 'Phone',
    email: 'Email',
    notes: 'Notes',
    saveAndLink: 'Save and link',
    added: '{{name}} was added.',
    noProjects: 'Not linked to a project. Open a project and tap Link person.',
  },
  delete: {
    action: 'Delete person',
    title: 'Delete {{name}}?',
    linked: 'They will be unlinked from {{projects}}.',
    projectName: '“{{name}}”',
    otherProjects_one: '{{count}} other project',
    otherProjects_other: '{{count}} other projects',
    message:
      'Their contact details will be deleted. Their signatures stay in your visits, as they were signed.',
  },
  contact: {
    phone: {
      action: 'Call',
      actionFor: 'Call {{name}}',
      noApp: 'No phone app available. Dial {{value}} from another phone.',
      invalid:
        'This is not a number that can be called. Correct it in Edit person.',
    },
    email: {
      action: 'Email',
      actionFor: 'Email {{name}}',
      noApp: 'No email app available. Set one up to write to {{value}}.',
      invalid: 'This is not an email address. Correct it in Edit person.',
    },
  },
  role: {
    label: 'Role',
    hint: 'On this project, such as Client engineer.',
    edit: 'Edit role',
  },
  section: {
    emptyTitle: 'No people linked yet',
    emptyMessage: 'Keep the client and contractors one tap away.',
  },
  link: {
    title: 'Link person',
    addNew: 'Add new',
    linked: 'Linked',
    confirm: 'Link',
  },
  unlink: {
    action: 'Unlink',
    title: 'Unlink {{name}}?',
    message:
      'They leave this project but stay in People. Their signatures do not change.',
  },
  picker: {
    title: 'Choose a person',
    emptyMessage: 'Close this list and type the attendee’s name.',
  },
};
