import { getInitials } from './getInitials';

test.each([
  ['Noura Salem', 'NS'],
  ['  omar  bin haddad ', 'OH'],
  ['Layla', 'L'],
  ['نورة سالم', 'ن'],
  ['(Eng.) Sami 👷', 'ES'],
  ['👷', ''],
])('the initials of %p are %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
