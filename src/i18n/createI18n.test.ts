// Hermes has no Intl.PluralRules; Node's would hide a missing polyfill.
delete Intl.PluralRules;
const { applyDeviceLanguage, createI18n } = require('./createI18n');

test.each([
  [0, 'لا توقيعات'],
  [1, 'توقيع واحد'],
  [2, 'توقيعان'],
  [3, '3 توقيعات'],
  [11, '11 توقيعًا'],
  [100, '100 توقيع'],
])('Arabic has its own plural form for %i', (count, expectedText) => {
  expect(createI18n('ar-SA').t('common.counts.signatures', { count })).toBe(
    expectedText,
  );
});

test.each([
  ['ar', 'ar'],
  ['ar-SA-u-ca-islamic-umalqura', 'ar'],
  ['en-SA', 'en'],
  ['ur-PK', 'en'],
  ['arn-CL', 'en'],
])('the locale %s uses the language %s', (languageTag, expectedLanguage) => {
  expect(createI18n(languageTag).language).toBe(expectedLanguage);
});

test('a change of device language applies at once', () => {
  const i18n = createI18n('en-US');

  applyDeviceLanguage(i18n, 'ar-EG');

  expect(i18n.t('common.appName')).toBe('جولة');
});

test('user text that looks like a placeholder stays literal', () => {
  const number = '{{number}} $t(common.appName) $& <b>';

  expect(createI18n('en').t('common.visitNumber', { number })).toBe(
    `Visit ${number}`,
  );
});
