import { PeoplePage } from '../pages/PeoplePage';
import { ProjectPeoplePage } from '../pages/ProjectPeoplePage';
import { ProjectsPage } from '../pages/ProjectsPage';
import { createDevice } from '../support/device';
import { launchApp } from '../support/launchApp';
import { buildPerson, buildProject, seedRecords } from '../support/records';

const PROJECT_NAMES = ['Pump Station 3', 'North Ring School'];

test('acceptance check 9: two projects show the edited phone of their linked person', async () => {
  const device = createDevice();
  await seedRecords(device, {
    projects: PROJECT_NAMES.map(name => buildProject({ name })),
    people: [buildPerson({ name: 'Noura Salem', phone: '050 111 1111' })],
  });
  const projects = await launchApp(device, ProjectsPage);
  for (const projectName of PROJECT_NAMES) {
    const project = await projects.openProject(projectName);
    const section = await project.open(ProjectPeoplePage);
    const picker = await section.openLinkPerson();
    await picker.linkPerson('Noura Salem', 'Client engineer');
    await project.findText('Client engineer · 050 111 1111');
    await project.goBack(ProjectsPage);
  }

  const people = await projects.openTab('people', PeoplePage);
  const form = await people.openPerson('Noura Salem');
  await form.fillFields({ phone: '055 222 2222' });
  await form.save(PeoplePage);

  await people.openTab('projects', ProjectsPage);
  for (const projectName of PROJECT_NAMES) {
    const project = await projects.openProject(projectName);
    expect(
      await project.findText('Client engineer · 055 222 2222'),
    ).toBeVisible();
    await project.goBack(ProjectsPage);
  }
});
