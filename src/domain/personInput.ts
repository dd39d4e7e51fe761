import { z } from 'zod';
import { isEmailAddress, normalizeEmail } from './email';
import type { Person, PersonKind } from './entities';
import { personSchema, projectPersonSchema } from './entities';
import { isPhoneNumber, normalizePhone } from './phone';
import {
  createInputIssue,
  parseOptionalLine,
  parseOptionalText,
  parseRequiredLine,
} from './textInput';

const CONTACT_RULES = {
  phone: { normalize: normalizePhone, isValid: isPhoneNumber },
  email: { normalize: normalizeEmail, isValid: isEmailAddress },
};

export type ContactField = keyof typeof CONTACT_RULES;

/** An unchanged value always passes, so that an odd one from a backup does not block other edits. */
function parseContact(field: ContactField, storedValue: string | null) {
  const { normalize, isValid } = CONTACT_RULES[field];
  return z
    .string()
    .transform(text => (text === storedValue ? text : normalize(text) || null))
    .pipe(personSchema.shape[field])
    .refine(
      value => value === null || value === storedValue || isValid(value),
      createInputIssue(field),
    );
}

export const roleInputSchema = z.object({
  role: parseOptionalLine(projectPersonSchema.shape.role),
});

/** `role` applies only when a new person is linked to a project as they are saved. */
export function createPersonInputSchema(storedPerson?: Person) {
  return roleInputSchema.extend({
    name: parseRequiredLine(personSchema.shape.name),
    kind: personSchema.shape.kind,
    company: parseOptionalLine(personSchema.shape.company),
    phone: parseContact('phone', storedPerson?.phone ?? null),
    email: parseContact('email', storedPerson?.email ?? null),
    notes: parseOptionalText(personSchema.shape.notes),
  });
}

type PersonInputSchema = ReturnType<typeof createPersonInputSchema>;
export type PersonFormValues = z.input<PersonInputSchema>;
export type PersonInput = z.output<PersonInputSchema>;

export function toPersonFormValues(person: Partial<Person>): PersonFormValues {
  return {
    name: person.name ?? '',
    kind: person.kind ?? 'client',
    company: person.company ?? '',
    phone: person.phone ?? '',
    email: person.email ?? '',
    notes: person.notes ?? '',
    role: '',
  };
}

/** Starts a new person from a search: its text becomes the phone or email if it is one, else the name. */
export function createPersonDraft(
  searchText = '',
  kind?: PersonKind,
): Partial<Person> {
  if (isPhoneNumber(normalizePhone(searchText))) {
    return { kind, phone: searchText };
  }
  if (isEmailAddress(normalizeEmail(searchText))) {
    return { kind, email: searchText };
  }
  return { kind, name: searchText };
}
