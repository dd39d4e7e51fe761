import { millisecondsInDay } from 'date-fns/constants';
import type { Project } from './entities';

/**
 * An active project is stale when `lastVisitAt ?? createdAt` is at or before
 * this instant. Days are 24-hour spans, whatever the calendar or time zone.
 */
export function getStaleCutoff(now: Date, staleDays: number): string {
  return new Date(now.getTime() - staleDays * millisecondsInDay).toISOString();
}

/** At least `staleDays` exactly when the project has reached the cutoff. */
export function countDaysWithoutVisit(
  project: Pick<Project, 'lastVisitAt' | 'createdAt'>,
  now: Date,
): number {
  const sinceMs = Date.parse(project.lastVisitAt ?? project.createdAt);
  return Math.floor((now.getTime() - sinceMs) / millisecondsInDay);
}
