import type { TFunction } from 'i18next';
import type { Attendance, Photo, Settings } from '../domain/entities';
import type {
  ChecklistEntry,
  LinkedPerson,
  OpenIssue,
  ProjectOverview,
  VisitSummary,
} from '../domain/summaries';
import type { SiteTime } from '../i18n/formatDate';
import type { Language } from '../i18n/language';

export const PROJECT_PHOTO_LIMITS = { photosPerVisit: 4, visitCount: 100 };

type ReportAuthor = Pick<Settings, 'authorName' | 'authorCompany'>;

export interface VisitReportData {
  kind: 'visit';
  project: ProjectOverview;
  author: ReportAuthor;
  visit: VisitSummary;
  entries: ChecklistEntry[];
  photos: Photo[];
  attendances: Attendance[];
}

export interface ProjectReportData {
  kind: 'project';
  project: ProjectOverview;
  author: ReportAuthor;
  createdAt: SiteTime;
  people: LinkedPerson[];
  openIssues: OpenIssue[];
  /** Newest first. */
  visits: VisitSummary[];
  /** Within PROJECT_PHOTO_LIMITS. */
  photos: Photo[];
}

export type ReportData = VisitReportData | ProjectReportData;

export interface ReportLocale {
  language: Language;
  t: TFunction;
}

export interface ReportContext extends ReportLocale {
  /** A data URI for each media path. A missing or unreadable file has no entry. */
  imageUris: ReadonlyMap<string, string>;
  /** TrueType files, as base64. */
  fonts: { regular: string; bold: string };
  /** Null when the PDF renderer adds the margin itself. */
  pageMarginPt: number | null;
}
