import type { ProjectSummary } from '../../domain/summaries';
import type { SiteTime } from '../../i18n/formatDate';

/** Null for a project with no visits. */
export function getLastVisitTime({
  lastVisitAt: at,
  lastVisitUtcOffsetMinutes: utcOffsetMinutes,
}: Pick<
  ProjectSummary,
  'lastVisitAt' | 'lastVisitUtcOffsetMinutes'
>): SiteTime | null {
  return at === null || utcOffsetMinutes === null
    ? null
    : { at, utcOffsetMinutes };
}
