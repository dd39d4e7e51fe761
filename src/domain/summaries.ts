import { z } from 'zod';
import type { ChecklistItem, Person, Photo, ProjectStatus } from './entities';
import { projectSchema, visitSchema } from './entities';

const count = z.int();

export const TIMELINE_THUMBNAIL_COUNT = 4;

export type ProjectFilter = 'all' | 'stale' | ProjectStatus;

export const projectSummarySchema = projectSchema
  .pick({
    id: true,
    name: true,
    code: true,
    status: true,
    createdAt: true,
    lastVisitAt: true,
  })
  .extend({ clientName: z.string().nullable(), openIssueCount: count });

export const projectOverviewSchema = projectSchema.extend({
  clientName: z.string().nullable(),
  visitCount: count,
  photoCount: count,
  /** The offset in which `lastVisitAt` was recorded. */
  lastVisitUtcOffsetMinutes: z.int().nullable(),
  lastVisitTypeId: z.string().nullable(),
});

export const visitSummarySchema = visitSchema.extend({
  itemCount: count,
  doneCount: count,
  /** Flagged items that this visit left unticked. */
  issueCount: count,
  /** Flagged items that this visit ticked. */
  fixedIssueCount: count,
  photoCount: count,
  attendeeCount: count,
  firstSignedAt: z.string().nullable(),
});

/** An issue none of whose items is ticked, as its highest-numbered visit has it. */
export const openIssueSchema = z.object({
  issueId: z.string(),
  checklistItemId: z.string(),
  label: z.string(),
  note: z.string().nullable(),
  firstVisitNumber: z.int(),
  latestVisitId: z.string(),
  latestVisitNumber: z.int(),
  /** The newest photo of the issue, from any of its visits. */
  photoPath: z.string().nullable(),
});

export type ProjectSummary = z.infer<typeof projectSummarySchema> & {
  isStale: boolean;
  lastVisitUtcOffsetMinutes: number | null;
};
export type ProjectOverview = z.infer<typeof projectOverviewSchema>;
export type VisitSummary = z.infer<typeof visitSummarySchema>;
/** `staleDayCount` is null unless the project is stale. */
export type ProjectListEntry = ProjectSummary & {
  staleDayCount: number | null;
};
export type TimelineVisit = VisitSummary & { thumbnailPaths: string[] };
export type OpenIssue = z.infer<typeof openIssueSchema>;
export type LinkedPerson = Person & { role: string | null };

/** A checklist item with the history of its issue; the history is null or 0 when it is not flagged. */
export type ChecklistEntry = ChecklistItem & {
  issueItemCount: number;
  issueDoneCount: number;
  firstVisitNumber: number | null;
  /** The lowest-numbered visit that ticked the issue. */
  fixedVisitNumber: number | null;
};

export interface VisitDetail {
  visit: VisitSummary;
  projectName: string;
  entries: ChecklistEntry[];
  photos: Photo[];
}
