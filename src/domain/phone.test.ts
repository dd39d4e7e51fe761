import fc from 'fast-check';
import { createPhoneUrl, isPhoneNumber, normalizePhone } from './phone';

test.each([
  ['Arabic-Indic digits', '+٩٦٦ ٥٠ ١٢٣ ٤٥٦٧', '+966 50 123 4567'],
  ['Persian digits', '۰۵۰۱۲۳۴۵۶۷', '0501234567'],
  ['full-width characters', '＋９６６５０１２３４５６７', '+966501234567'],
  ['extra spaces', '  + 966\u00A050  123 4567\n', '+966 50 123 4567'],
  ['typographic dashes', '050\u2011123\u20134567', '050-123-4567'],
  ['brackets', '(011) 123.4567', '(011) 123.4567'],
  ['00 for the plus sign', '00966 50 123 4567', '+966 50 123 4567'],
  ['00 in brackets', '(00966) 501234567', '(+966) 501234567'],
  ['the plus sign typed last', '966501234567+', '+966501234567'],
  ['direction marks', '\u202A+966 50 123 4567\u202C\u200F', '+966 50 123 4567'],
  ['a tel: prefix', 'TEL:%2B966%20501234567', '+966 501234567'],
  ['an extension after "Ext"', '011 123 4567, Ext 12', '011 123 4567 ext. 12'],
  ['an extension after "x"', '011 123 4567x12', '011 123 4567 ext. 12'],
  ['an extension in brackets', '0111234567 (ext. 12)', '0111234567 ext. 12'],
  ['an extension in a URL', 'tel:0111234567;ext=12', '0111234567 ext. 12'],
  ['an Arabic extension', '٠١١١٢٣٤٥٦٧ تحويلة ١٢', '0111234567 ext. 12'],
])('accepts a phone number with %s', (_variant, text, expectedPhone) => {
  expect(normalizePhone(text)).toBe(expectedPhone);
  expect(isPhoneNumber(expectedPhone)).toBe(true);
});

test.each([
  ['words', 'call reception'],
  ['too few digits', '12'],
  ['two numbers after a space', '0501234567 0551234567'],
  ['two numbers after a comma', '0501234567, 0551234567'],
  ['an inner plus sign', '050+1234567'],
  ['a service code', '*21*0501234567#'],
])('rejects a phone number with %s', (_variant, text) => {
  expect(isPhoneNumber(normalizePhone(text))).toBe(false);
});

test.each([
  ['+966 50 123 4567', 'tel:+966501234567'],
  ['(011) 123-4567', 'tel:0111234567'],
  ['+44 (0) 20 7946 0000', 'tel:+442079460000'],
  ['011 123 4567 ext. 12', 'tel:0111234567,12'],
  ['٠٥٠ ١٢٣ ٤٥٦٧', 'tel:0501234567'],
  ['050 123 4567 / 055 765 4321', 'tel:0501234567'],
  ['Gate 4, mobile: 00966 50 123 4567', 'tel:+966501234567'],
  ['Mobile (+966) 50 123 4567', 'tel:+966501234567'],
  ['*#06#', null],
  ['call reception', null],
])('the stored phone %j has the URL %j', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});

test('a phone URL holds only a number and an extension, whatever was stored', () => {
  const unit = fc.constantFrom(...'0123456789٠٥ +()-.,;#*x/?&%', ' ext. ');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 24 }), phone => {
      expect(createPhoneUrl(phone) ?? 'tel:0').toMatch(/^tel:\+?\d+(,\d+)?$/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
