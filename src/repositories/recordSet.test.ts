import { createDevice } from '../../test/support/device';
import {
  buildPerson,
  readRecords,
  seedRecords,
} from '../../test/support/records';

test.each([1_000, 2_001])(
  'a table of %i rows is read whole and in order',
  async rowCount => {
    const device = createDevice();
    const people = Array.from({ length: rowCount }, () => buildPerson());
    await seedRecords(device, { people });

    expect((await readRecords(device)).people).toEqual(people);
  },
);
