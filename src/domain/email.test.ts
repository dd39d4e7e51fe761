import fc from 'fast-check';
import { createEmailUrl, isEmailAddress, normalizeEmail } from './email';

test.each([
  ['capital letters', 'Noura7@Example.COM'],
  ['spaces around it', ' noura7@example.com\n'],
  ['spaces that the keyboard added', 'noura7 @ example. com'],
  ['Arabic-Indic digits', 'noura٧@example.com'],
  ['direction marks', '\u200Fnoura7@example.com\u200E'],
  ['a mailto: prefix', 'MAILTO:noura7%40example.com?subject=Visit'],
  ['a display name', '"Salem, Noura" <Noura7@example.com>;'],
  ['an Arabic display name', 'نورة سالم <noura7@example.com>'],
  ['a full stop after it', 'noura7@example.com.'],
])('accepts an email with %s', (_variant, text) => {
  expect(normalizeEmail(text)).toBe('noura7@example.com');
});

test.each(["o'neil+site@mail.example.co.uk", 'نورة@مثال.السعودية'])(
  '%s is an email address',
  address => {
    expect(isEmailAddress(normalizeEmail(address))).toBe(true);
  },
);

test.each([
  'noura',
  'noura@example',
  'noura salem@example.com',
  'noura..salem@example.com',
  'noura@example.com, omar@example.com',
  'Noura <noura@example.com>, Omar <omar@example.com>',
])('%s is not one email address', text => {
  expect(isEmailAddress(normalizeEmail(text))).toBe(false);
});

test.each([
  ['noura@example.com', 'mailto:noura@example.com'],
  ['r&d+site@example.com', 'mailto:r%26d%2Bsite@example.com'],
  ['Noura <Noura@example.com>', 'mailto:noura@example.com'],
  ['noura@example.com; omar@example.com', 'mailto:noura@example.com'],
  ['noura@example.com?bcc=omar@example.com', null],
  ['ask at reception', null],
])('the stored email %j has the URL %j', (email, expectedUrl) => {
  expect(createEmailUrl(email)).toBe(expectedUrl);
});

test('an email URL holds one encoded address, whatever was stored', () => {
  const unit = fc.constantFrom(...'aن?&#%=/ \n', '\uD800', 'a@b.c');
  fc.assert(
    fc.property(fc.string({ unit }), email => {
      expect(createEmailUrl(email) ?? 'mailto:a@b').toMatch(
        /^mailto:[\w%.]+@[\w%.]+$/,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
