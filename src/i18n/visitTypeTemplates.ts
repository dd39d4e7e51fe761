import type { TFunction } from 'i18next';
import type { VisitTypeContent } from '../domain/visitTypes';

const TEMPLATE_KEYS = ['inspection', 'progressReview', 'handover'] as const;

/** The ready-made types, in the user's language. */
export function listVisitTypeTemplates(t: TFunction): VisitTypeContent[] {
  return TEMPLATE_KEYS.map(key =>
    t(`visitTypes.templates.${key}`, { returnObjects: true }),
  );
}
