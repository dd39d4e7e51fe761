import { z } from 'zod';
import type { Attendance, Person } from './entities';
import { attendanceSchema } from './entities';
import { normalizeLine } from './text';
import { parseOptionalLine, parseRequiredLine } from './textInput';

export const attendeeInputSchema = z.object({
  name: parseRequiredLine(attendanceSchema.shape.name),
  role: parseOptionalLine(attendanceSchema.shape.role),
  company: parseOptionalLine(attendanceSchema.shape.company),
});

export type AttendeeInput = z.input<typeof attendeeInputSchema>;
export type Attendee = Pick<
  Attendance,
  'personId' | 'name' | 'role' | 'company'
>;

/** A signature belongs to the chosen person only while it bears their name. */
export function getLinkedPersonId(
  chosenPerson: Person | null,
  typedName: string,
): string | null {
  return chosenPerson &&
    normalizeLine(chosenPerson.name) === normalizeLine(typedName)
    ? chosenPerson.id
    : null;
}
