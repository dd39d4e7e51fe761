import { normalizeLine, normalizeSearchText } from './text';

test.each([
  ['letter case', 'PUMP Station', 'pump station'],
  ['Latin accents', 'Café', 'cafe'],
  ['Arabic diacritics and tatweel', 'مُعَلّـــق', 'معلق'],
  ['hamza forms', 'أحمد إبراهيم آل', 'احمد ابراهيم ال'],
  ['ta marbuta and alef maksura', 'محطة المبنى', 'محطه المبني'],
  ['digit script', 'PS-٠٠۳', 'ps-003'],
  ['extra spaces and direction marks', ' \u200Fpump\u00A0 3 ', 'pump 3'],
])('search ignores %s', (_difference, text, otherText) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(otherText));
});

test('a pasted line loses its line breaks and outer spaces', () => {
  expect(normalizeLine('  Pump\nStation\t3 ')).toBe('Pump Station 3');
});
