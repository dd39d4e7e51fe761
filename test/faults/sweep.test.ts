/**
 * Fails each SQL statement and file operation of each action in turn.
 * `PRINT_FAULT_POINTS=1 npx jest test/faults/sweep` prints how many there are.
 */
import { recoverAtLaunch } from '../../src/usecases/launch/recoverAtLaunch';
import { createDevice } from '../support/device';
import { ACTIONS, createSeededDevice } from './actions';
import { listUnaccountedFiles, readUserData } from './deviceState';
import { FAULT_KINDS, injectFault } from './injectFault';

const faultPointCounts = {};

async function prepareDevice(action) {
  const device = await createSeededDevice();
  await action.prepare?.(device);
  return device;
}

/** Presses Retry on each photo that failed, as the visit screen offers. */
async function finishPhotoQueue({ photoQueue }) {
  await photoQueue.waitUntilIdle();
  photoQueue.enqueue(photoQueue.state.getState().photos);
  await photoQueue.waitUntilIdle();
}

/** `outcome` is what the user was told: 'success', 'failure', or 'nothing' when the process died first. */
async function runAction(device, action, fault) {
  const { runtime } = device;
  const { operationNames, death, release } = injectFault(device, fault);
  let outcome = 'nothing';
  const completion = action
    .run(runtime)
    .then(
      () => (outcome = 'success'),
      () => (outcome = 'failure'),
    )
    .then(() => finishPhotoQueue(runtime));
  await Promise.race([completion, death]);
  release();
  return { outcome, operationNames };
}

async function relaunchAndRecover(device) {
  await device.relaunch();
  await recoverAtLaunch(device.runtime);
  await device.runtime.photoQueue.waitUntilIdle();
}

/** Runs the action without a fault, to learn its operations and the data that each outcome allows. */
async function recordBaseline(action) {
  const device = await prepareDevice(action);
  const oldData = await readUserData(device);
  const { outcome, operationNames } = await runAction(device, action);
  const newData = await readUserData(device);
  expect(outcome).toBe('success');
  expect(newData).not.toEqual(oldData);
  expect(JSON.stringify([oldData, newData])).not.toContain('missing file');

  const emptyData = action.deathMayLeaveEmptyDatabase
    ? [await readUserData(createDevice())]
    : [];
  return {
    operationNames,
    allowedData: {
      success: [newData],
      failure: [oldData],
      nothing: [oldData, newData, ...emptyData],
    },
  };
}

async function verifyFault(action, fault, allowedData) {
  const device = await prepareDevice(action);
  // An unreadable database and its media; otherwise none.
  const retainedFiles = await listUnaccountedFiles(device);
  const retainedHashes = retainedFiles.map(({ hash }) => hash).sort();

  const { outcome, operationNames } = await runAction(device, action, fault);
  expect(operationNames.length).toBeGreaterThan(fault.faultIndex);
  if (fault.kind === 'an error') {
    expect(allowedData[outcome]).toContainEqual(await readUserData(device));
  }

  await relaunchAndRecover(device);
  expect(allowedData[outcome]).toContainEqual(await readUserData(device));
  const files = await listUnaccountedFiles(device);
  expect(files.filter(file => !retainedHashes.includes(file.hash))).toEqual([]);
  expect(files.map(({ hash }) => hash).sort()).toEqual(retainedHashes);
}

describe.each(ACTIONS)('$name', action => {
  test.each(FAULT_KINDS)(
    'leaves the old or the new data and no stray file after %s at any operation',
    async kind => {
      const { operationNames, allowedData } = await recordBaseline(action);
      faultPointCounts[action.name] = operationNames.length;

      for (const [faultIndex, name] of operationNames.entries()) {
        try {
          await verifyFault(action, { faultIndex, kind }, allowedData);
        } catch (error) {
          throw new Error(
            `faultIndex ${faultIndex} (${name}): ${error.message}`,
          );
        }
      }
    },
  );
});

afterAll(() => {
  if (process.env.PRINT_FAULT_POINTS) {
    const total = Object.values(faultPointCounts).reduce((a, b) => a + b, 0);
    console.table({ ...faultPointCounts, total });
  }
});
