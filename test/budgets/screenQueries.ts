import { QueryClientProvider } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { launchApp, navigateToRoute } from '../support/launchApp';

const POLL_INTERVAL_MS = 10;

export function getQueryClient() {
  return screen.UNSAFE_getByType(QueryClientProvider).props.client;
}

/** Resolves after a poll interval in which no query was running and no statement ran. */
export async function waitUntilIdle(device) {
  const queryClient = getQueryClient();
  let isIdle = false;
  while (!isIdle) {
    const statementCount = device.statements.length;
    const wasFetching = queryClient.isFetching() > 0;
    await act(
      () => new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS)),
    );
    isIdle =
      !wasFetching &&
      queryClient.isFetching() === 0 &&
      !device.runtime.staleCheckLock.isLocked() &&
      !device.runtime.mediaLock.isLocked() &&
      device.statements.length === statementCount;
  }
}

/** The statements that `action` causes, including those of sections that load afterwards. */
export async function recordStatements(device, action) {
  const startIndex = device.statements.length;
  await action();
  await waitUntilIdle(device);
  return device.statements.slice(startIndex);
}

/** Starts a new process, so that opening the database and the launch tasks are included. */
export async function recordLaunch(device) {
  await device.relaunch();
  const { fileStore } = device.services;
  const listDirectory = jest.spyOn(fileStore, 'listDirectory');
  const statements = await recordStatements(device, () => launchApp(device));
  const listedMediaDirectories = listDirectory.mock.calls
    .map(([directory]) => directory)
    .filter(directory => directory.startsWith(fileStore.documentDirectory));
  listDirectory.mockRestore();
  return { statements, listedMediaDirectories };
}

/** Goes to a route of the mounted app, and resolves to the statements that it ran. */
export async function openRoute(device, name, params) {
  await waitUntilIdle(device);
  return recordStatements(device, () => navigateToRoute(name, params));
}
