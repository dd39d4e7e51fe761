import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createDevice } from '../../test/support/device';
import { RuntimeProvider } from '../context/RuntimeProvider';
import { TEXT_LIMITS } from '../domain/limits';
import { itemNoteInputSchema } from '../domain/visitInput';
import { useAutosavedText } from './useAutosavedText';
import { VisitEditsProvider } from './useVisitEdits';

function NoteField({ write }) {
  const { value, onChangeText } = useAutosavedText({
    recordId: 'item',
    storedText: 'Drips',
    schema: itemNoteInputSchema,
    write,
  });
  return <TextInput testID="note" value={value} onChangeText={onChangeText} />;
}

/** Types `text` and flushes it. The result renders again; a changed key remounts the screen or the row. */
async function typeNote(text, write = async () => new Date()) {
  const { runtime } = createDevice();
  const createTree = ({ screenKey = 0, rowKey = 0 } = {}) => (
    <RuntimeProvider runtime={runtime}>
      <NavigationContainer>
        <VisitEditsProvider key={screenKey}>
          <NoteField key={rowKey} write={write} />
        </VisitEditsProvider>
      </NavigationContainer>
    </RuntimeProvider>
  );
  render(createTree());
  fireEvent.changeText(screen.getByTestId('note'), text);
  await act(() => runtime.autosave.flushDrafts());
  return keys => screen.rerenderAsync(createTree(keys));
}

test.each([
  ['stored', 'Drips at the lower bolts'],
  ['over-limit', 'x'.repeat(TEXT_LIMITS.shortNote + 1)],
  ['cleared', ''],
])(
  'a remounted row shows its %s text, not the text that was read',
  async (_kind, text) => {
    const rerender = await typeNote(text);

    await rerender({ rowKey: 1 });

    expect(screen.getByTestId('note')).toHaveDisplayValue(text);
  },
);

test('a reopened screen shows the text that could not be stored', async () => {
  const rerender = await typeNote('Leaks', () =>
    Promise.reject(new Error('disk I/O error')),
  );

  await rerender({ screenKey: 1 });

  expect(screen.getByTestId('note')).toHaveDisplayValue('Leaks');
});
