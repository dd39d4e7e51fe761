import { createDeviceWith } from '../support/device';
import { buildProject, readRecords } from '../support/records';

test.each([
  ['emoji is kept', 'Roof 🏗️ 👷🏽‍♀️', 'Roof 🏗️ 👷🏽‍♀️'],
  ['NUL keeps what follows it', '\0Pump\0room', '\uFFFDPump\uFFFDroom'],
  ['half of an emoji keeps the rest', 'a\uD83Db\uDE00c', 'a\uFFFDb\uFFFDc'],
])('stored text with %s', async (_condition, name, expectedName) => {
  const device = await createDeviceWith({ projects: [buildProject({ name })] });

  const { projects } = await readRecords(device);
  expect(projects[0].name).toBe(expectedName);
});
