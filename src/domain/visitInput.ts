import { checklistItemSchema, visitSchema } from './entities';
import { parseOptionalText, parseRequiredLine } from './textInput';

export const visitNotesInputSchema = parseOptionalText(visitSchema.shape.notes);
export const itemNoteInputSchema = parseOptionalText(
  checklistItemSchema.shape.note,
);
export const itemLabelInputSchema = parseRequiredLine(
  checklistItemSchema.shape.label,
);
