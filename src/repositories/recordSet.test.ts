import { createDeviceWith } from '../../test/support/device';
import { buildPerson, readRecords } from '../../test/support/records';

test.each([1_000, 2_001])(
  'a table of %i rows is read whole and in order',
  async rowCount => {
    const people = Array.from({ length: rowCount }, () => buildPerson());
    const device = await createDeviceWith({ people });

    expect((await readRecords(device)).people).toEqual(people);
  },
);
