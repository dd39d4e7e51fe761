import type { Clock } from '../../src/services/clock';
import type { DemoPerson, DemoText, DemoVisitType } from './demoDirectory';
import { PEOPLE, VISIT_TYPES } from './demoDirectory';
import type { DemoProject } from './demoProjects';
import type { SeedSet } from './seedSet';

const DAY_MS = 86_400_000;
/** 11:15, when the newest visit has been signed. */
const VISITS_END_MINUTE = 675;

export const DEMO_PEOPLE: DemoPerson[] = Object.values(PEOPLE);
export const DEMO_VISIT_TYPES: DemoVisitType[] = Object.values(VISIT_TYPES);

export interface DemoContext extends SeedSet {
  clock: Clock;
  translate: (text: DemoText) => string;
}

/** `dayCount` counts back from today, or from yesterday until today's visits would have ended. */
export function getPastDateTime(
  clock: Clock,
  dayCount: number,
  minuteOfDay: number,
) {
  const now = clock.getNow();
  const offsetMs = clock.getUtcOffsetMinutes(now) * 60_000;
  const lastDayMs = now.getTime() - VISITS_END_MINUTE * 60_000;
  const midnightMs = lastDayMs - ((lastDayMs + offsetMs) % DAY_MS);
  const timeMs = midnightMs - dayCount * DAY_MS + minuteOfDay * 60_000;
  return new Date(timeMs).toISOString();
}

export function getTimeInVisit(startedAt: string, minuteCount: number) {
  return new Date(Date.parse(startedAt) + minuteCount * 60_000).toISOString();
}

export const getPersonId = (person: DemoPerson) =>
  `person-${DEMO_PEOPLE.indexOf(person)}`;
export const getVisitTypeId = (type: DemoVisitType) =>
  `type-${DEMO_VISIT_TYPES.indexOf(type)}`;

export function getPosition(project: DemoProject) {
  return project.position ?? { lat: null, lng: null };
}
