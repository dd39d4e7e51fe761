import fc from 'fast-check';
import { buildProject, buildVisit } from '../../test/support/records';
import { createI18n } from '../i18n/createI18n';
import { formatReportName } from './reportName';

const LOCALES = {
  en: { language: 'en', t: createI18n('en').t },
  ar: { language: 'ar', t: createI18n('ar').t },
};

function formatName(name, language = 'en', visitFields = {}) {
  const project = buildProject({ name });
  const visit = buildVisit(project, { number: 12, ...visitFields });
  return formatReportName({ kind: 'visit', project, visit }, LOCALES[language]);
}

test.each([
  ['Pump Station 3', 'Pump Station 3'],
  ['محطة الضخّ 3', 'محطة الضخّ 3'],
  ['Block A/B: 50% #2?', 'Block A B 50 2'],
  ['../..\\Tower', 'Tower'],
  ['.5 km Road', '5 km Road'],
  ['Phase 1.2 (east).pdf', 'Phase 1.2 (east) pdf'],
  ['🏗️ Tower\u202E 7', 'Tower 7'],
  ['🏗️/…', 'Jawla'],
])('the project %s is named %s', (name, expectedName) => {
  expect(formatName(name)).toBe(`${expectedName} - Visit 12 - 2027-01-09`);
});

test('the date is the day on site', () => {
  const startedAt = '2026-02-28T22:30:00.000Z';

  expect(formatName('Dam', 'en', { startedAt })).toMatch(/2026-03-01$/);
});

test('any name gives a visible file name of at most 255 bytes', () => {
  const names = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
    fc.constantFrom('أ', '한', '𠮷').map(letter => letter.repeat(120)),
  );
  fc.assert(
    fc.property(names, name => {
      const fileName = `${formatName(name, 'ar')}.pdf`;

      expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThan(256);
      expect(fileName).not.toMatch(/^[. ]|[/\\:*?"<>|#%\p{C}]/u);
    }),
    { seed: 1 },
  );
});
