import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {
  exportArchive,
  importArchive,
  readContents,
} from '../../../test/support/backups';
import { createDevice } from '../../../test/support/device';
import { recordSetArbitrary } from '../../../test/support/recordSetArbitrary';
import { listReferencedPaths } from '../../domain/backupFormat';
import { refreshLastVisit } from '../../repositories/projects';
import { replaceRecordSet } from '../../repositories/recordSet';
import { getMediaDirectory } from '../media/mediaDirectory';

async function createDeviceWithFiles(records, fileBytes) {
  const device = createDevice();
  const { database } = device.runtime;
  await database.runTransaction(executor =>
    replaceRecordSet(executor, records),
  );
  for (const { id } of records.projects) {
    await refreshLastVisit(database, id);
  }
  const directory = await getMediaDirectory(device.runtime);
  for (const mediaPath of listReferencedPaths(records)) {
    const filePath = path.join(directory, mediaPath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, fileBytes.next().value);
  }
  return device;
}

test('any record set survives export and import with every field and byte equal', async () => {
  const targetDevice = createDevice();
  await fc.assert(
    fc.asyncProperty(
      recordSetArbitrary,
      fc.infiniteStream(fc.uint8Array({ minLength: 1, maxLength: 200 })),
      async (records, fileBytes) => {
        const sourceDevice = await createDeviceWithFiles(records, fileBytes);

        await importArchive(targetDevice, await exportArchive(sourceDevice));

        expect(await readContents(targetDevice)).toEqual(
          await readContents(sourceDevice),
        );
      },
    ),
    { seed: 20270110, numRuns: 30 },
  );
});
