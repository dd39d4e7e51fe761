import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { ActionSheet } from './ActionSheet';

function createSheet(visible, onPress) {
  return (
    <ActionSheet
      title="Photo"
      visible={visible}
      onClose={jest.fn()}
      actions={[{ label: 'Camera', icon: 'camera', onPress }]}
    />
  );
}

test('the chosen action runs only after the sheet has closed', () => {
  const onPress = jest.fn();
  renderComponent(createSheet(true, onPress));
  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));
  expect(onPress).not.toHaveBeenCalled();
  screen.rerender(createSheet(false, onPress));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('closing without a choice does not repeat the previous action', () => {
  const onPress = jest.fn();
  renderComponent(createSheet(true, onPress));
  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));
  screen.rerender(createSheet(false, onPress));
  screen.rerender(createSheet(true, onPress));
  screen.rerender(createSheet(false, onPress));
  expect(onPress).toHaveBeenCalledTimes(1);
});
