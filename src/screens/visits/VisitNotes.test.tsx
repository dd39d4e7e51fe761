import { act } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Page } from '../../../test/pages/Page';
import { watchAppState } from '../../../test/support/appState';
import { readRecords } from '../../../test/support/records';
import { failStatements } from '../../../test/support/statements';
import { visit } from '../../../test/support/visit';
import { openVisit } from '../../../test/support/visitScreen';
import { TEXT_LIMITS } from '../../domain/limits';

const NOTES = 'Crack at grid B4';
const OVER_LIMIT_NOTES = 'x'.repeat(TEXT_LIMITS.longNote + 1);

const readNotes = async device => (await readRecords(device)).visits[0].notes;

test('typed notes are stored after a pause', async () => {
  const { device, page } = await openVisit();

  await page.typeNotes(NOTES);

  expect(page.getSaveStatus()).toBe('Saving');
  await page.waitForStatus('saved');
  expect(await readNotes(device)).toBe(NOTES);
});

describe('the last text typed is stored without waiting for a pause', () => {
  /** Cancels the pause's timer, so that only an explicit flush can store the text. */
  async function typeWithoutPause() {
    const { device, page } = await openVisit();
    const field = await page.findNotes();
    act(() => {
      jest.useFakeTimers();
      field.props.onChangeText(NOTES);
      jest.useRealTimers();
    });
    return { device, page };
  }

  test('on Back', async () => {
    const { device, page } = await typeWithoutPause();

    await page.goBack(Page);

    expect(await readNotes(device)).toBe(NOTES);
  });

  test('before the camera opens', async () => {
    const { device, page } = await typeWithoutPause();
    const notesAtCameraOpen = new Promise(resolve => {
      device.services.photoPicker.takePhoto = () =>
        new Promise(() => resolve(readNotes(device)));
    });

    await page.press('Camera');

    expect(await act(() => notesAtCameraOpen)).toBe(NOTES);
  });

  test('when the app goes to the background', async () => {
    const changeAppState = watchAppState();
    const { device, page } = await typeWithoutPause();

    await changeAppState('background');

    await page.waitForStatus('saved');
    expect(await readNotes(device)).toBe(NOTES);
  });
});

test('Retry stores notes whose write failed', async () => {
  const { device, page } = await openVisit();
  const stopFailing = failStatements(device, /UPDATE visits/);
  await page.typeNotes(NOTES);
  await page.waitForStatus('failed');

  stopFailing();
  await page.press('Retry');

  await page.waitForStatus('saved');
  expect(await readNotes(device)).toBe(NOTES);
});

test('over-limit notes stay in the field, with an error and "Not saved"', async () => {
  const { page } = await openVisit();

  await page.typeNotes(OVER_LIMIT_NOTES);

  await page.findText('Too long: 20001 characters. The limit is 20000.');
  expect(await page.findNotes()).toHaveDisplayValue(OVER_LIMIT_NOTES);
  expect(page.getSaveStatus()).toBe('Not saved');
});

test('Back asks before dropping over-limit notes', async () => {
  const { page } = await openVisit();
  await page.typeNotes(OVER_LIMIT_NOTES);

  await page.press('Back');

  expect(
    await page.findText(page.t('visits.unstoredText.tooLong')),
  ).toBeOnTheScreen();
});

test.each(['en', 'ar'])(
  'in the %s interface, each paragraph of the notes is left to take its own direction',
  async languageTag => {
    const notes = 'تم فحص العمود C-12.\nCheck slab (level 2).';
    const { page } = await openVisit(
      { visits: [{ ...visit, notes }] },
      { languageTag },
    );

    const { direction, writingDirection, textAlign } = StyleSheet.flatten(
      (await page.findNotes()).props.style,
    );

    expect([direction, writingDirection, textAlign]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  },
);
