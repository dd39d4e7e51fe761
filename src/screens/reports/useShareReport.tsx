import type { ReactNode } from 'react';

export function useShareReport(
  _subject: { visitId: string } | { projectId: string },
): { shareReport: () => unknown; reportDialog: ReactNode } {
  return { shareReport: () => undefined, reportDialog: null };
}
