/** Every foreign key column leads an index, so that cascades do not scan. */
export const INITIAL_SCHEMA = [
  `CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    code TEXT,
    description TEXT,
    status TEXT NOT NULL,
    address_text TEXT,
    lat REAL,
    lng REAL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    last_visit_at TEXT,
    last_visit_number INTEGER NOT NULL,
    search_text TEXT NOT NULL
  )`,

  `CREATE TABLE visit_types (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    archived INTEGER NOT NULL,
    sort_order INTEGER NOT NULL
  )`,

  `CREATE TABLE visit_type_items (
    id TEXT PRIMARY KEY NOT NULL,
    visit_type_id TEXT NOT NULL REFERENCES visit_types (id) ON DELETE CASCADE,
    label TEXT NOT NULL,
    sort_order INTEGER NOT NULL
  )`,
  'CREATE INDEX visit_type_items_by_type ON visit_type_items (visit_type_id, sort_order)',

  `CREATE TABLE visits (
    id TEXT PRIMARY KEY NOT NULL,
    project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    number INTEGER NOT NULL,
    visit_type_id TEXT NOT NULL REFERENCES visit_types (id),
    visit_type_name TEXT NOT NULL,
    started_at TEXT NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    lat REAL,
    lng REAL,
    updated_at TEXT NOT NULL,
    notes TEXT,
    UNIQUE (project_id, number)
  )`,
  'CREATE INDEX visits_by_project ON visits (project_id, started_at, number)',
  'CREATE INDEX visits_by_type ON visits (visit_type_id)',

  // project_id, here and in photos, is an immutable copy of the visit's.
  `CREATE TABLE checklist_items (
    id TEXT PRIMARY KEY NOT NULL,
    visit_id TEXT NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
    project_id TEXT NOT NULL,
    label TEXT NOT NULL,
    done INTEGER NOT NULL,
    done_at TEXT,
    sort_order INTEGER NOT NULL,
    issue_id TEXT,
    note TEXT
  )`,
  'CREATE INDEX checklist_items_by_visit ON checklist_items (visit_id, sort_order)',
  `CREATE INDEX checklist_items_by_issue ON checklist_items (project_id, issue_id, done)
    WHERE issue_id IS NOT NULL`,

  `CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    visit_id TEXT NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
    project_id TEXT NOT NULL,
    checklist_item_id TEXT REFERENCES checklist_items (id) ON DELETE SET NULL,
    original_path TEXT NOT NULL,
    marked_path TEXT,
    caption TEXT,
    taken_at TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL
  )`,
  'CREATE INDEX photos_by_visit ON photos (visit_id, taken_at)',
  'CREATE INDEX photos_by_project ON photos (project_id)',
  'CREATE INDEX photos_by_checklist_item ON photos (checklist_item_id)',

  `CREATE TABLE people (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    company TEXT,
    phone TEXT,
    email TEXT,
    search_text TEXT NOT NULL,
    notes TEXT
  )`,
  // search_text starts with the normalized name, so it is also the sort key.
  'CREATE INDEX people_by_name ON people (search_text, kind)',
  'CREATE INDEX people_by_kind ON people (kind, search_text)',

  `CREATE TABLE project_people (
    project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
    role TEXT,
    PRIMARY KEY (project_id, person_id)
  )`,
  'CREATE INDEX project_people_by_person ON project_people (person_id)',

  `CREATE TABLE attendances (
    id TEXT PRIMARY KEY NOT NULL,
    visit_id TEXT NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
    person_id TEXT REFERENCES people (id) ON DELETE SET NULL,
    name TEXT NOT NULL,
    role TEXT,
    company TEXT,
    signature_path TEXT NOT NULL,
    signed_at TEXT NOT NULL,
    utc_offset_minutes INTEGER NOT NULL,
    lat REAL,
    lng REAL,
    accuracy_m REAL
  )`,
  'CREATE INDEX attendances_by_visit ON attendances (visit_id, signed_at)',
  'CREATE INDEX attendances_by_person ON attendances (person_id)',

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    stale_days INTEGER NOT NULL,
    notifications_on INTEGER NOT NULL,
    last_stale_check_at TEXT,
    notified_project_ids TEXT NOT NULL,
    author_name TEXT,
    author_company TEXT,
    last_backup_at TEXT
  )`,
  `INSERT INTO settings (id, stale_days, notifications_on, notified_project_ids)
    VALUES (1, 14, 1, '[]')`,

  `CREATE TABLE media_directory (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL
  )`,
  'INSERT INTO media_directory (id, name) VALUES (1, lower(hex(randomblob(16))))',

  'CREATE TABLE pending_deletions (path TEXT PRIMARY KEY NOT NULL)',

  `CREATE TABLE pending_photos (
    id TEXT PRIMARY KEY NOT NULL,
    visit_id TEXT NOT NULL REFERENCES visits (id) ON DELETE CASCADE,
    checklist_item_id TEXT REFERENCES checklist_items (id) ON DELETE SET NULL,
    source_path TEXT,
    created_at TEXT NOT NULL
  )`,
  'CREATE INDEX pending_photos_by_visit ON pending_photos (visit_id)',
  'CREATE INDEX pending_photos_by_checklist_item ON pending_photos (checklist_item_id)',
];
