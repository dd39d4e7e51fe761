import { act, fireEvent, screen } from '@testing-library/react-native';
import { ProjectsPage } from '../../../test/pages/ProjectsPage';
import { SettingsPage } from '../../../test/pages/SettingsPage';
import { VisitTypesPage } from '../../../test/pages/VisitTypesPage';
import { createDevice } from '../../../test/support/device';
import { launchApp } from '../../../test/support/launchApp';

/** Opens Settings, then Visit Types, then the editor of a new type. */
async function openTwoScreens() {
  const projects = await launchApp(createDevice(), ProjectsPage);
  const settings = await projects.openTab('settings', SettingsPage);
  const visitTypes = await settings.openVisitTypes(VisitTypesPage);
  await visitTypes.createType();
}

async function pressBackAt(...timeStamps) {
  for (const timeStamp of timeStamps) {
    const button = screen.getByRole('button', { name: 'Back' });
    await act(async () => fireEvent.press(button, { timeStamp }));
  }
}

test('a double tap on Back closes one screen', async () => {
  await openTwoScreens();

  await pressBackAt(1000, 1300);

  expect(screen.getByRole('heading', { name: /Visit Types/ })).toBeVisible();
});

test('two taps on Back half a second apart close two screens', async () => {
  await openTwoScreens();

  await pressBackAt(1000, 1500);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
