import { screen } from '@testing-library/react-native';
import { ProjectsPage } from '../pages/ProjectsPage';
import { ReportPage } from '../pages/ReportPage';
import { VisitPage } from '../pages/VisitPage';
import { launchApp } from '../support/launchApp';
import {
  buildAttendance,
  buildChecklistItem,
  buildPhoto,
} from '../support/records';
import { seedVisit } from '../support/reports';

test('acceptance check 12: on an Arabic device the interface is Arabic and right-to-left, and so is a shared visit PDF', async () => {
  const { device } = await seedVisit({
    languageTag: 'ar-SA',
    projectFields: { name: 'محطة الضخ 3' },
    visitFields: { visitTypeName: 'تفتيش', notes: 'عملت المضخة بانتظام.' },
    buildTables: visit => ({
      checklistItems: [buildChecklistItem(visit, { label: 'مدخل الموقع آمن' })],
      photos: [buildPhoto(visit)],
      attendances: [buildAttendance(visit, { name: 'عمر حداد' })],
    }),
  });

  const projects = await launchApp(device, ProjectsPage);

  expect(await projects.findControl('المشاريع', 'tab')).toBeOnTheScreen();
  expect(screen.root).toHaveStyle({ direction: 'rtl' });

  const project = await projects.openProject('محطة الضخ 3');
  const visit = await project.openVisit(1, VisitPage);
  await visit.shareReport();
  const { name, html, text } = await new ReportPage(
    device,
  ).waitForSharedReport();

  expect(name).toBe('محطة الضخ 3 - الزيارة 1 - 2027-01-09.pdf');
  expect(html).toContain('<html lang="ar" dir="rtl">');
  expect(text).toMatch(
    /تقرير زيارة ميدانية.*قائمة التحقق.*الملاحظات.*الصور.*الحضور/,
  );
  expect(text.match(/[A-Za-z]+/g)).toEqual(['UTC']);
});
