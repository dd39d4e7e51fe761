import { fireEvent, waitFor } from '@testing-library/react-native';
import { NewVisitPage } from '../pages/NewVisitPage';
import { ProjectsPage } from '../pages/ProjectsPage';
import { ReportPage } from '../pages/ReportPage';
import { SignaturePage } from '../pages/SignaturePage';
import { VisitPage } from '../pages/VisitPage';
import { launchApp } from '../support/launchApp';

async function countPresses(action) {
  const press = jest.spyOn(fireEvent, 'press');
  await action();
  const pressCount = press.mock.calls.length;
  press.mockRestore();
  return pressCount;
}

/** Records and shares a visit from the project list. Each step ends only when its result exists. */
export async function countVisitTaps({ device, project, visitType, person }) {
  const projectsPage = await launchApp(device, ProjectsPage);
  const visitPage = new VisitPage(device);
  const countSignatures = async () =>
    (await device.runtime.database.execute('SELECT id FROM attendances'))
      .length;

  const newVisit = await countPresses(async () => {
    const projectPage = await projectsPage.openProject(project.name);
    const sheet = await projectPage.openNewVisit(NewVisitPage);
    await sheet.startVisit(visitType.name, VisitPage);
    await waitFor(() => expect(visitPage.listItems()).not.toEqual([]));
  });
  const camera = await countPresses(async () => {
    await visitPage.takePhoto();
    expect(device.services.photoPicker.calls).toEqual([{ source: 'camera' }]);
  });
  const signature = await countPresses(async () => {
    const previousCount = await countSignatures();
    const signaturePage = await visitPage.addAttendee(SignaturePage);
    await signaturePage.choosePerson(person.name);
    await signaturePage.draw();
    await signaturePage.confirm(VisitPage);
    expect(await countSignatures()).toBe(previousCount + 1);
  });
  const shareSheet = await countPresses(async () => {
    await visitPage.shareReport();
    await new ReportPage(device).waitForSharedReport();
  });
  return { newVisit, camera, signature, shareSheet };
}
