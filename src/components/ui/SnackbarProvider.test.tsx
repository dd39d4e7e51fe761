import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { Button } from './Button';
import { useSnackbar } from './SnackbarProvider';

function RemoveButton({ action }) {
  const showSnackbar = useSnackbar();
  return (
    <Button
      label="Remove"
      onPress={() => showSnackbar({ message: 'Removed', action })}
    />
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pressing the action runs it and dismisses the snackbar', () => {
  const onPress = jest.fn();
  renderComponent(<RemoveButton action={{ label: 'Undo', onPress }} />);
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test('a message is dismissed after 5 s', () => {
  renderComponent(<RemoveButton />);
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  expect(screen.getByText('Removed')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText('Removed')).toBeNull();
});
