import { act, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { ListSkeleton } from './ListSkeleton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a skeleton appears only after 150 ms', () => {
  renderComponent(<ListSkeleton />);
  act(() => jest.advanceTimersByTime(149));
  expect(screen.queryByLabelText('Loading')).toBeNull();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
