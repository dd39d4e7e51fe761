import { findFullScans } from './queryPlans';

test('a scan of an aliased table is found on both SQLite versions', () => {
  const sql = 'SELECT * FROM photos AS photo WHERE caption = ?';

  expect(findFullScans([{ sql }]).map(scan => scan.planStep)).toEqual([
    'SCAN photo',
    'SCAN TABLE photos AS photo',
  ]);
});

test('an index search is not a scan', () => {
  const sql = 'SELECT * FROM photos WHERE visit_id = ?';

  expect(findFullScans([{ sql }])).toEqual([]);
});
