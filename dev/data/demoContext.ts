import type { Clock } from '../../src/services/clock';
import type { DemoPerson, DemoText, DemoVisitType } from './demoDirectory';
import { PEOPLE, VISIT_TYPES } from './demoDirectory';
import type { DemoProject } from './demoProjects';
import type { SeedSet } from './seedSet';

const DAY_MS = 86_400_000;

export const DEMO_PEOPLE: DemoPerson[] = Object.values(PEOPLE);
export const DEMO_VISIT_TYPES: DemoVisitType[] = Object.values(VISIT_TYPES);

export interface DemoContext extends SeedSet {
  clock: Clock;
  translate: (text: DemoText) => string;
}

export function getPastDateTime(
  clock: Clock,
  dayCount: number,
  minuteOfDay: number,
) {
  const now = clock.getNow();
  const offsetMs = clock.getUtcOffsetMinutes(now) * 60_000;
  const midnightMs = now.getTime() - ((now.getTime() + offsetMs) % DAY_MS);
  const timeMs = midnightMs - dayCount * DAY_MS + minuteOfDay * 60_000;
  return new Date(Math.min(timeMs, now.getTime())).toISOString();
}

export function getTimeInVisit(
  clock: Clock,
  startedAt: string,
  minuteCount: number,
) {
  const timeMs = Date.parse(startedAt) + minuteCount * 60_000;
  return new Date(Math.min(timeMs, clock.getNow().getTime())).toISOString();
}

export const getPersonId = (person: DemoPerson) =>
  `person-${DEMO_PEOPLE.indexOf(person)}`;
export const getVisitTypeId = (type: DemoVisitType) =>
  `type-${DEMO_VISIT_TYPES.indexOf(type)}`;

export function getPosition(project: DemoProject) {
  return project.position ?? { lat: null, lng: null };
}
