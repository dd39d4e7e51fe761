import { screen, waitFor } from '@testing-library/react-native';
import { Page } from '../../../test/pages/Page';
import { createDevice } from '../../../test/support/device';
import { launchAtRoute } from '../../../test/support/launchApp';
import {
  buildAttendance,
  buildChecklistItem,
  buildPhoto,
  buildVisit,
  readRecords,
} from '../../../test/support/records';
import { failStatements } from '../../../test/support/statements';
import { buildItems, project, visit } from '../../../test/support/visit';
import { openVisit } from '../../../test/support/visitScreen';

test('a deleted visit says so', async () => {
  const page = await launchAtRoute(createDevice(), 'VisitDetail', {
    visitId: 'deleted',
  });

  expect(await page.findText('This record was deleted')).toBeOnTheScreen();
});

describe('date and time', () => {
  test("a visit recorded in the phone's offset does not name it", async () => {
    const { page } = await openVisit();

    expect(page.queryText('Sat, Jan 9, 2027, 9:40 AM')).toBeOnTheScreen();
    expect(page.queryText(/UTC/)).toBeNull();
  });

  test('a visit recorded in another offset shows the time on site and names the offset', async () => {
    const { page } = await openVisit({
      visits: [{ ...visit, utcOffsetMinutes: 330 }],
    });

    expect(page.queryText('Sat, Jan 9, 2027, 12:10 PM')).toBeOnTheScreen();
    expect(page.queryText('Site time, UTC+5:30')).toBeOnTheScreen();
  });

  test('Change corrects the date and the time', async () => {
    const { page } = await openVisit();

    await page.press('Change');
    await page.chooseDatePart('date', '2027-01-05');
    await page.chooseDatePart('time', '14:30');
    await page.press('Save');

    expect(await page.findText('Tue, Jan 5, 2027, 2:30 PM')).toBeOnTheScreen();
  });

  test('a time later today gets an error and cannot be saved', async () => {
    const { page } = await openVisit();

    await page.press('Change');
    await page.chooseDatePart('date', '2027-01-10');
    await page.chooseDatePart('time', '09:41');

    expect(page.queryText(page.t('visits.date.future'))).toBeOnTheScreen();
    expect(await page.findControl('Save')).toBeDisabled();
  });

  test('"Last edited" appears with the first change after a signature', async () => {
    const { page } = await openVisit({
      checklistItems: buildItems(['Valves']),
      attendances: [buildAttendance(visit)],
    });
    expect(page.queryText(/Last edited/)).toBeNull();

    await page.toggleItem('Valves');

    expect(
      await page.findText('Last edited Jan 10, 2027, 9:40 AM'),
    ).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('the confirmation says what goes', async () => {
    const { page } = await openVisit({
      checklistItems: buildItems(['Valves', 'Pumps']),
      photos: [buildPhoto(visit)],
      attendances: [buildAttendance(visit)],
    });

    await page.askToDelete();

    expect(
      page.queryText(/2 checklist items, 1 photo and 1 signature/),
    ).toBeOnTheScreen();
  });

  test('the confirmation warns of an issue that would disappear', async () => {
    const { page } = await openVisit({
      checklistItems: buildItems(['Valves']),
    });
    await page.flagItem('Valves');

    await page.askToDelete();

    expect(page.queryText(/^1 issue .* will disappear/)).toBeOnTheScreen();
  });

  test('the confirmation warns of an issue that would reopen', async () => {
    const firstVisit = buildVisit(project);
    const issue = { label: 'Valves', issueId: 'leak' };
    const { page } = await openVisit({
      visits: [firstVisit, { ...visit, number: 2 }],
      checklistItems: [
        buildChecklistItem(firstVisit, issue),
        ...buildItems([issue]),
      ],
    });
    await page.toggleItem('Valves');

    await page.askToDelete();

    expect(await page.findText(/^1 issue .* will reopen/)).toBeOnTheScreen();
  });

  test('confirming deletes the visit and leaves its screen', async () => {
    const { device, page } = await openVisit();

    await page.deleteVisit(Page);

    await waitFor(() =>
      expect(screen.queryByTestId('save-status')).not.toBeOnTheScreen(),
    );
    expect((await readRecords(device)).visits).toEqual([]);
  });

  test('a failed deletion is shown in the confirmation', async () => {
    const { device, page } = await openVisit();
    failStatements(device, /DELETE FROM visits/);

    await page.deleteVisit(Page);

    expect(
      await page.findText(page.t('common.errors.unknown')),
    ).toBeOnTheScreen();
  });
});
