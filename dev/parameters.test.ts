import { parseParameters } from './parameters';

test('an unknown value is rejected with the name of its parameter', () => {
  expect(() => parseParameters('?location=off')).toThrow('location');
});

test('now accepts an offset whose plus sign is not encoded', () => {
  expect(parseParameters('?now=2027-01-10T09:40:00+03:00').now).toBe(
    '2027-01-10T09:40:00+03:00',
  );
});
