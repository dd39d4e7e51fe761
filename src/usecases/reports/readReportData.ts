import type { SqlExecutor } from '../../database/executor';
import { requireRecord } from '../../domain/errors';
import type { ReportSubject } from '../../domain/report';
import type { SiteTime } from '../../i18n/formatDate';
import type {
  ProjectReportData,
  ReportData,
  VisitReportData,
} from '../../reports/reportData';
import { PROJECT_PHOTO_LIMITS } from '../../reports/reportData';
import { listAttendances } from '../../repositories/attendances';
import { listChecklistEntries } from '../../repositories/checklistItems';
import { listOpenIssues } from '../../repositories/issues';
import { listFirstPhotos, listPhotos } from '../../repositories/photos';
import { listLinkedPeople } from '../../repositories/projectPeople';
import { findProjectOverview } from '../../repositories/projectSummaries';
import { getSettings } from '../../repositories/settings';
import {
  findVisitSummary,
  listVisitSummaries,
} from '../../repositories/visitSummaries';
import type { StorageContext } from '../storageContext';

async function getProjectOverview(executor: SqlExecutor, projectId: string) {
  const project = await findProjectOverview(executor, projectId);
  return requireRecord(project, 'project', projectId);
}

async function readVisitData(
  executor: SqlExecutor,
  visitId: string,
): Promise<VisitReportData> {
  const visit = requireRecord(
    await findVisitSummary(executor, visitId),
    'visit',
    visitId,
  );
  return {
    kind: 'visit',
    visit,
    project: await getProjectOverview(executor, visit.projectId),
    author: await getSettings(executor),
    entries: await listChecklistEntries(executor, visitId),
    photos: await listPhotos(executor, visitId),
    attendances: await listAttendances(executor, visitId),
  };
}

async function readProjectData(
  executor: SqlExecutor,
  projectId: string,
  createdAt: SiteTime,
): Promise<ProjectReportData> {
  const { visitCount, photosPerVisit } = PROJECT_PHOTO_LIMITS;
  const project = await getProjectOverview(executor, projectId);
  const visits = await listVisitSummaries(executor, projectId, {
    offset: 0,
    limit: project.visitCount,
  });
  const newestVisitIds = visits.slice(0, visitCount).map(visit => visit.id);
  return {
    kind: 'project',
    project,
    createdAt,
    visits,
    author: await getSettings(executor),
    people: await listLinkedPeople(executor, projectId),
    openIssues: await listOpenIssues(executor, projectId),
    photos: await listFirstPhotos(executor, newestVisitIds, photosPerVisit),
  };
}

/** Reads in one transaction, so that a report's counts agree with its lists. */
export function readReportData(
  { database, services: { clock } }: StorageContext,
  subject: ReportSubject,
): Promise<ReportData> {
  const now = clock.getNow();
  return database.runTransaction<ReportData>(transaction =>
    'visitId' in subject
      ? readVisitData(transaction, subject.visitId)
      : readProjectData(transaction, subject.projectId, {
          at: now,
          utcOffsetMinutes: clock.getUtcOffsetMinutes(now),
        }),
  );
}
