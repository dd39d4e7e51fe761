import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { VisitNotesCard } from './VisitNotesCard';

const LONG_NOTES = 'Pump 1 ran at duty pressure. '.repeat(30);

function renderNotes(value) {
  renderComponent(
    <VisitNotesCard
      value={value}
      onChangeText={jest.fn()}
      onBlur={jest.fn()}
    />,
  );
}

test('long notes start collapsed', () => {
  renderNotes(LONG_NOTES);

  expect(screen.getByRole('button', { name: 'Show more' })).toBeOnTheScreen();
});

test('collapsed notes expand for typing, and stay expanded afterwards', () => {
  renderNotes(LONG_NOTES);

  fireEvent(screen.getByLabelText('Notes'), 'focus');
  fireEvent(screen.getByLabelText('Notes'), 'blur');

  expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull();
});
