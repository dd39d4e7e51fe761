import { within } from '@testing-library/react-native';
import { ProjectsPage } from '../pages/ProjectsPage';
import { createDevice } from '../support/device';
import { launchApp } from '../support/launchApp';

test('acceptance check 2: a saved project appears in the list with an Active chip', async () => {
  const emptyList = await launchApp(createDevice(), ProjectsPage);

  const detail = await emptyList.createProject({
    name: 'Pump Station 3',
    status: 'active',
  });
  const projects = await detail.goBack(ProjectsPage);

  const card = await projects.findCard('Pump Station 3');
  expect(within(card).getByText('Active')).toBeVisible();
});
