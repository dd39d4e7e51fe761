import { TEXT_LIMITS } from '../../src/domain/limits';
import type { Language } from '../../src/i18n/language';
import type { Clock } from '../../src/services/clock';
import { createDemoSet } from './createDemoSet';
import type { SeedSet } from './seedSet';

const FILLERS: Record<Language, string> = {
  en: ' and the associated electromechanical works of the second phase',
  ar: ' والأعمال الكهروميكانيكية المرتبطة بها ضمن المرحلة الثانية',
};

/** The demo set with its text at the length limits. Each text still starts with the demo's. */
export function createLongTextSet(language: Language, clock: Clock): SeedSet {
  const seedSet = createDemoSet(language, clock);
  const { records } = seedSet;
  const { projectName, visitTypeName, personName, line, shortNote, longNote } =
    TEXT_LIMITS;

  function padFields<Field extends string>(
    rows: Record<NoInfer<Field>, string | null>[],
    maxLengths: Record<Field, number>,
  ) {
    for (const row of rows) {
      for (const field in maxLengths) {
        // The full stop keeps the last character from being a space.
        row[field] &&=
          `${row[field].padEnd(maxLengths[field] - 1, FILLERS[language])}.`;
      }
    }
  }

  padFields(records.projects, {
    name: projectName,
    code: line,
    addressText: line,
    description: longNote,
  });
  padFields(records.visitTypes, { name: visitTypeName });
  padFields(records.visitTypeItems, { label: line });
  padFields(records.visits, { visitTypeName, notes: longNote });
  padFields(records.checklistItems, { label: line, note: shortNote });
  padFields(records.photos, { caption: shortNote });
  padFields(records.people, { name: personName, company: line });
  padFields(records.projectPeople, { role: line });
  padFields(records.attendances, {
    name: personName,
    role: line,
    company: line,
  });
  padFields([records.settings], {
    authorName: personName,
    authorCompany: line,
  });
  return seedSet;
}
