import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';

function createDialog(visible, onClosed) {
  return (
    <Dialog
      title="Delete?"
      visible={visible}
      onClose={jest.fn()}
      onClosed={onClosed}
    />
  );
}

test('onClosed fires once after the dialog closes', () => {
  const onClosed = jest.fn();
  renderComponent(createDialog(true, onClosed));
  screen.rerender(createDialog(false, onClosed));
  screen.rerender(createDialog(false, onClosed));
  expect(onClosed).toHaveBeenCalledTimes(1);
});

test('onClosed does not fire for a dialog that never opened', () => {
  const onClosed = jest.fn();
  renderComponent(createDialog(false, onClosed)).unmount();
  expect(onClosed).not.toHaveBeenCalled();
});

test('onClosed does not fire when an open dialog leaves with its screen', () => {
  const onClosed = jest.fn();
  renderComponent(createDialog(true, onClosed)).unmount();
  expect(onClosed).not.toHaveBeenCalled();
});

test.each([
  { busy: false, expectedCallCount: 1 },
  { busy: true, expectedCallCount: 0 },
])(
  'Android Back closes a confirmation unless it is busy (busy: $busy)',
  ({ busy, expectedCallCount }) => {
    const onClose = jest.fn();
    renderComponent(
      <ConfirmDialog
        visible
        busy={busy}
        title="Delete?"
        confirmLabel="Delete"
        onConfirm={jest.fn()}
        onClose={onClose}
      />,
    );
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);
