import { createDevice } from '../../../test/support/device';
import {
  buildProject,
  buildVisit,
  readRecords,
  seedRecords,
} from '../../../test/support/records';
import { editProject } from '../projects/saveProject';
import { createVisit } from '../visits/createVisit';
import { deleteVisit } from '../visits/deleteVisit';
import { registerBackgroundCheck } from './registerBackgroundCheck';
import { runStaleCheck } from './runStaleCheck';

const CREATED_AT = '2026-01-01T00:00:00.000Z';
const VISITED_AT = '2026-03-01T10:00:00.000Z';
/** 14 days, the default threshold, after VISITED_AT. */
const STALE_AT = '2026-03-15T10:00:00.000Z';

const project = buildProject({ createdAt: CREATED_AT });
const visit = buildVisit(project, { startedAt: VISITED_AT });

async function createDeviceAt(now, records = {}) {
  const device = createDevice({ now });
  device.services.notifier.permission = 'granted';
  await seedRecords(device, {
    projects: [project],
    visits: [visit],
    ...records,
  });
  return device;
}

/** The titles of every notification shown so far. */
async function checkAndListTitles(device) {
  await runStaleCheck(device.runtime);
  return device.services.notifier.shownNotifications.map(({ title }) => title);
}

describe('the stale rule', () => {
  test('a project is stale exactly at the threshold', async () => {
    const device = await createDeviceAt(STALE_AT);

    expect(await checkAndListTitles(device)).toEqual([
      '1 project needs a visit',
    ]);
  });

  test('a project is not stale 1 ms before the threshold', async () => {
    const device = await createDeviceAt(STALE_AT);
    device.services.clock.advanceMs(-1);

    expect(await checkAndListTitles(device)).toEqual([]);
  });

  test.each(['on_hold', 'completed'])(
    'a project with the status %s is never stale',
    async status => {
      const device = await createDeviceAt(STALE_AT, {
        projects: [{ ...project, status }],
      });

      expect(await checkAndListTitles(device)).toEqual([]);
    },
  );

  test('a project with no visits counts from its creation', async () => {
    const device = await createDeviceAt(STALE_AT, {
      projects: [buildProject({ createdAt: VISITED_AT }), buildProject()],
      visits: [],
    });

    expect(await checkAndListTitles(device)).toEqual([
      '1 project needs a visit',
    ]);
  });

  test('deleting the last visit can make a project stale', async () => {
    const device = await createDeviceAt(VISITED_AT);

    await deleteVisit(device.runtime, visit.id);

    expect(await checkAndListTitles(device)).toHaveLength(1);
  });
});

describe('one notification per stale period', () => {
  test('a second launch does not repeat it', async () => {
    const device = await createDeviceAt(STALE_AT);
    await runStaleCheck(device.runtime);

    await device.relaunch();

    expect(await checkAndListTitles(device)).toHaveLength(1);
  });

  test('a background check and an app-open check at the same moment send one', async () => {
    const device = await createDeviceAt(STALE_AT);
    registerBackgroundCheck(device.runtime);

    await Promise.all([
      device.services.backgroundScheduler.invokeHeadlessTask(),
      runStaleCheck(device.runtime),
    ]);

    expect(device.services.notifier.shownNotifications).toHaveLength(1);
  });

  test('a newly stale project brings a notification that counts all stale projects', async () => {
    const device = await createDeviceAt(STALE_AT, {
      projects: [project, buildProject({ createdAt: STALE_AT })],
    });
    await runStaleCheck(device.runtime);

    device.services.clock.advanceDays(14);

    expect(await checkAndListTitles(device)).toEqual([
      '1 project needs a visit',
      '2 projects need a visit',
    ]);
  });

  test('a new visit starts a new period, even with no check in between', async () => {
    const device = await createDeviceAt(STALE_AT);
    await runStaleCheck(device.runtime);

    await createVisit(device.runtime, {
      projectId: project.id,
      visitTypeId: visit.visitTypeId,
      carriesOverIssues: false,
    });
    device.services.clock.advanceDays(14);

    expect(await checkAndListTitles(device)).toHaveLength(2);
  });

  test('putting a project on hold starts a new period, even with no check in between', async () => {
    const device = await createDeviceAt(STALE_AT);
    await runStaleCheck(device.runtime);

    await editProject(device.runtime, project.id, {
      name: 'Depot',
      status: 'on_hold',
    });
    await editProject(device.runtime, project.id, {
      name: 'Depot',
      status: 'active',
    });

    expect(await checkAndListTitles(device)).toHaveLength(2);
  });

  test('a project that is no longer stale leaves the notified list', async () => {
    const device = await createDeviceAt(VISITED_AT, {
      settings: { notifiedProjectIds: [project.id] },
    });

    await runStaleCheck(device.runtime);

    expect((await readRecords(device)).settings.notifiedProjectIds).toEqual([]);
  });
});

describe('when nothing could be shown', () => {
  test('the notification arrives once permission is granted', async () => {
    const device = await createDeviceAt(STALE_AT);
    device.services.notifier.permission = 'denied';
    await runStaleCheck(device.runtime);

    device.services.notifier.permission = 'granted';

    expect(await checkAndListTitles(device)).toHaveLength(1);
  });

  test('a failed notification is sent by the next check', async () => {
    const device = await createDeviceAt(STALE_AT);
    device.services.notifier.outcome = new Error('channel unavailable');
    await expect(runStaleCheck(device.runtime)).rejects.toThrow(
      'channel unavailable',
    );

    device.services.notifier.outcome = 'shown';

    expect(await checkAndListTitles(device)).toHaveLength(1);
  });

  test('nothing is sent while notifications are switched off', async () => {
    const device = await createDeviceAt(STALE_AT, {
      settings: { notificationsOn: false },
    });

    expect(await checkAndListTitles(device)).toEqual([]);
  });
});

test('the notification follows a language change made while the process lived', async () => {
  const device = await createDeviceAt(STALE_AT);

  device.services.localeSource.languageTag = 'ar-SA';

  expect(await checkAndListTitles(device)).toEqual([
    'مشروع واحد بحاجة إلى زيارة',
  ]);
});
