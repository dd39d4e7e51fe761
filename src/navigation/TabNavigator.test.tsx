import { screen } from '@testing-library/react-native';
import { createDevice } from '../../test/support/device';
import { launchApp, launchAtRoute } from '../../test/support/launchApp';

test('pressing a tab selects it', async () => {
  const page = await launchApp(createDevice());

  await page.press('Settings', 'tab');

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(
    'Settings',
  );
});

test('a stack screen covers the tabs', async () => {
  await launchAtRoute(createDevice(), 'VisitTypes');

  expect(screen.queryAllByRole('tab')).toEqual([]);
});
