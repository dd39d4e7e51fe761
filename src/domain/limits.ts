/** Maximum lengths in characters. Forms and import apply the same ones. */
export const TEXT_LIMITS = {
  projectName: 120,
  visitTypeName: 60,
  personName: 100,
  line: 200,
  shortNote: 2_000,
  longNote: 20_000,
} as const;

/** Maximum row counts of one visit. */
export const VISIT_LIMITS = {
  checklistItems: 500,
  photos: 300,
  attendances: 100,
} as const;

export type VisitLimitName = keyof typeof VISIT_LIMITS;

export const STALE_DAYS_RANGE = { min: 1, max: 365 } as const;

/** The long side and JPEG quality of a stored photo, original or marked. */
export const STORED_PHOTO_OPTIONS = { maxSidePx: 2048, quality: 80 } as const;
