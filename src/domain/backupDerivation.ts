import type { BackupRow } from './backupRows';
import type { Project, Visit } from './entities';

type GetUtcOffset = (instant: Date) => number;

/** Visits without a number follow their project's numbered ones, in `startedAt` order. */
function assignVisitNumbers(rows: readonly BackupRow<'visits'>[]) {
  const highestNumbers = new Map<string, number>();
  const getHighest = (projectId: string) => highestNumbers.get(projectId) ?? 0;
  for (const { projectId, number } of rows) {
    highestNumbers.set(projectId, Math.max(getHighest(projectId), number ?? 0));
  }
  return rows
    .map((row, index) => ({ row, index, time: Date.parse(row.startedAt) }))
    .sort((a, b) => a.time - b.time || a.index - b.index)
    .map(({ row, index }) => {
      if (row.number === null) {
        highestNumbers.set(row.projectId, getHighest(row.projectId) + 1);
      }
      return { row, index, number: row.number ?? getHighest(row.projectId) };
    })
    .sort((a, b) => a.index - b.index)
    .map(({ row, number }) => ({ ...row, number }));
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
