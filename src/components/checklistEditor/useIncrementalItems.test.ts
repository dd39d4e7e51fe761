import { renderHook, waitFor } from '@testing-library/react-native';
import { useIncrementalItems } from './useIncrementalItems';

const items = Array.from({ length: 60 }, (_item, index) => index);

test('a long list starts with its first rows and becomes whole', async () => {
  const { result } = renderHook(() => useIncrementalItems(items));

  expect(result.current).toEqual(items.slice(0, 25));
  await waitFor(() => expect(result.current).toEqual(items));
});
