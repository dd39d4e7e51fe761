import type { BackupRow } from './backupRows';
import type { Project, Visit } from './entities';

type GetUtcOffset = (instant: Date) => number;

/** Visit numbers start at 1. */
const NO_NUMBER = 0;

/** Visits without a number follow their project's numbered ones, in `startedAt` order. */
function assignVisitNumbers(rows: readonly BackupRow<'visits'>[]) {
  const visits = rows.map(row => ({ ...row, number: row.number ?? NO_NUMBER }));
  const highestNumbers = new Map<string, number>();
  const getHighest = (projectId: string) => highestNumbers.get(projectId) ?? 0;
  for (const { projectId, number } of visits) {
    highestNumbers.set(projectId, Math.max(getHighest(projectId), number));
  }
  const unnumberedVisits = visits
    .filter(visit => visit.number === NO_NUMBER)
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
  for (const visit of unnumberedVisits) {
    visit.number = getHighest(visit.projectId) + 1;
    highestNumbers.set(visit.projectId, visit.number);
  }
  return visits;
}

export function deriveVisits(
  rows: readonly BackupRow<'visits'>[],
  getUtcOffset: GetUtcOffset,
): Visit[] {
  return assignVisitNumbers(rows).map(row => ({
    ...row,
    utcOffsetMinutes:
      row.utcOffsetMinutes ?? getUtcOffset(new Date(row.startedAt)),
  }));
}

export function deriveAttendances(
  rows: readonly BackupRow<'attendances'>[],
  getUtcOffset: GetUtcOffset,
) {
  return rows.map(row => ({
    ...row,
    utcOffsetMinutes:
      row.utcOffsetMinutes ?? getUtcOffset(new Date(row.signedAt)),
  }));
}

export function deriveProjects(
  rows: readonly BackupRow<'projects'>[],
  visits: readonly Visit[],
): Project[] {
  const projects: Project[] = rows.map(row => ({
    ...row,
    lastVisitAt: null,
    lastVisitNumber: row.lastVisitNumber ?? 0,
  }));
  const projectsById = new Map(projects.map(project => [project.id, project]));
  for (const { projectId, startedAt, number } of visits) {
    const project = projectsById.get(projectId);
    if (project) {
      project.lastVisitNumber = Math.max(project.lastVisitNumber, number);
      if (project.lastVisitAt === null || startedAt > project.lastVisitAt) {
        project.lastVisitAt = startedAt;
      }
    }
  }
  return projects;
}
