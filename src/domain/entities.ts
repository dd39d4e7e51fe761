import { z } from 'zod';
import { STALE_DAYS_RANGE, TEXT_LIMITS } from './limits';

export const PROJECT_STATUSES = ['active', 'on_hold', 'completed'] as const;
export const PERSON_KINDS = ['client', 'contractor', 'other'] as const;

const id = z.string().min(1).max(TEXT_LIMITS.line);
/** In `toISOString()` form, so that text order is time order. */
const dateTime = z.iso.datetime({ precision: 3 });
const utcOffsetMinutes = z.int().min(-1080).max(1080);
const lat = z.number().min(-90).max(90).nullable();
const lng = z.number().min(-180).max(180).nullable();
const sortOrder = z.int();
/** Relative to the media directory. */
const mediaPath = z
  .string()
  .regex(/^(photos|signatures)\/[A-Za-z0-9_-]+\.(jpg|png)$/);

const requireText = (maxLength: number) => z.string().min(1).max(maxLength);
const allowText = (maxLength: number) => z.string().max(maxLength).nullable();

export const projectSchema = z.object({
  id,
  name: requireText(TEXT_LIMITS.projectName),
  code: allowText(TEXT_LIMITS.line),
  description: allowText(TEXT_LIMITS.longNote),
  status: z.enum(PROJECT_STATUSES),
  addressText: allowText(TEXT_LIMITS.line),
  lat,
  lng,
  createdAt: dateTime,
  updatedAt: dateTime,
  /** The latest `startedAt` of the project's visits. */
  lastVisitAt: dateTime.nullable(),
  /** The highest visit number ever assigned; numbers are not reused. */
  lastVisitNumber: z.int().min(0),
});

export const visitTypeSchema = z.object({
  id,
  name: requireText(TEXT_LIMITS.visitTypeName),
  archived: z.boolean(),
  sortOrder,
});

export const visitTypeItemSchema = z.object({
  id,
  visitTypeId: id,
  label: requireText(TEXT_LIMITS.line),
  sortOrder,
});

export const visitSchema = z.object({
  id,
  projectId: id,
  number: z.int().min(1),
  visitTypeId: id,
  /** The type's name when the visit started. */
  visitTypeName: requireText(TEXT_LIMITS.visitTypeName),
  startedAt: dateTime,
  /** The offset on site, in which the visit's times are shown. */
  utcOffsetMinutes,
  notes: allowText(TEXT_LIMITS.longNote),
  lat,
  lng,
  /** Moves when the date, notes, checklist or photos change. */
  updatedAt: dateTime,
});

export const checklistItemSchema = z.object({
  id,
  visitId: id,
  label: requireText(TEXT_LIMITS.line),
  done: z.boolean(),
  doneAt: dateTime.nullable(),
  sortOrder,
  /** Set when the item is flagged; its copies in later visits share it. */
  issueId: id.nullable(),
  note: allowText(TEXT_LIMITS.shortNote),
});

export const photoSchema = z.object({
  id,
  visitId: id,
  checklistItemId: id.nullable(),
  originalPath: mediaPath,
  markedPath: mediaPath.nullable(),
  caption: allowText(TEXT_LIMITS.shortNote),
  /** When the photo was added, which is not the capture time of a gallery photo. */
  takenAt: dateTime,
  width: z.int().min(1),
  height: z.int().min(1),
});

export const personSchema = z.object({
  id,
  name: requireText(TEXT_LIMITS.personName),
  kind: z.enum(PERSON_KINDS),
  company: allowText(TEXT_LIMITS.line),
  phone: allowText(TEXT_LIMITS.line),
  email: allowText(TEXT_LIMITS.line),
  notes: allowText(TEXT_LIMITS.longNote),
});

export const projectPersonSchema = z.object({
  projectId: id,
  personId: id,
  role: allowText(TEXT_LIMITS.line),
});

export const attendanceSchema = z.object({
  id,
  visitId: id,
  personId: id.nullable(),
  name: requireText(TEXT_LIMITS.line),
  role: allowText(TEXT_LIMITS.line),
  company: allowText(TEXT_LIMITS.line),
  signaturePath: mediaPath,
  signedAt: dateTime,
  utcOffsetMinutes,
  lat,
  lng,
  accuracyM: z.number().min(0).nullable(),
});

export const settingsSchema = z.object({
  staleDays: z.int().min(STALE_DAYS_RANGE.min).max(STALE_DAYS_RANGE.max),
  notificationsOn: z.boolean(),
  lastStaleCheckAt: dateTime.nullable(),
  notifiedProjectIds: z.array(id),
  authorName: allowText(TEXT_LIMITS.line),
  authorCompany: allowText(TEXT_LIMITS.line),
  lastBackupAt: dateTime.nullable(),
});

export type Project = z.infer<typeof projectSchema>;
export type ProjectStatus = Project['status'];
export type VisitType = z.infer<typeof visitTypeSchema>;
export type VisitTypeItem = z.infer<typeof visitTypeItemSchema>;
export type Visit = z.infer<typeof visitSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type Person = z.infer<typeof personSchema>;
export type PersonKind = Person['kind'];
export type ProjectPerson = z.infer<typeof projectPersonSchema>;
export type Attendance = z.infer<typeof attendanceSchema>;
export type Settings = z.infer<typeof settingsSchema>;

/** Every record of one installation. */
export interface RecordSet {
  projects: Project[];
  visitTypes: VisitType[];
  visitTypeItems: VisitTypeItem[];
  visits: Visit[];
  checklistItems: ChecklistItem[];
  photos: Photo[];
  people: Person[];
  projectPeople: ProjectPerson[];
  attendances: Attendance[];
  settings: Settings;
}
