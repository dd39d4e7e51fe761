import { AUTOSAVE_DELAY_MS, createAutosave } from './autosave';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createField() {
  const autosave = createAutosave();
  const write = jest.fn(async _text => undefined);
  const typeText = text =>
    autosave.setDraft('notes', { text, write: () => write(text) });
  return { autosave, write, typeText };
}

test('only the last text is written, after a pause in typing', async () => {
  const { write, typeText } = createField();
  typeText('Crack');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);

  typeText('Crack at B4');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  expect(write.mock.calls).toEqual([['Crack at B4']]);
});

test('a keystroke during a write is written afterwards', async () => {
  const { autosave, write, typeText } = createField();
  write.mockImplementationOnce(async () => typeText('Crack at B4'));
  typeText('Crack');

  await autosave.flushDrafts();
  await autosave.flushDrafts();

  expect(write).toHaveBeenLastCalledWith('Crack at B4');
});

test('a failed write keeps the text', async () => {
  const { autosave, write, typeText } = createField();
  write.mockRejectedValueOnce(new Error('disk I/O error'));
  typeText('Crack');

  expect(await autosave.flushDrafts()).toBe(false);
  expect(autosave.getDraftTexts().get('notes')).toBe('Crack');
});

test('the status goes from saving to failed, and to saved after a retry', async () => {
  const { autosave, write, typeText } = createField();
  const statuses = [];
  autosave.state.subscribe(({ status }) => statuses.push(status));
  write.mockRejectedValueOnce(new Error('disk I/O error'));

  typeText('Crack');
  await autosave.flushDrafts();
  await autosave.flushDrafts();

  expect(statuses).toEqual(['saving', 'failed', 'saved']);
});
