export type ReportSubject = { visitId: string } | { projectId: string };

export type ReportProgress =
  | { step: 'collecting' | 'converting' }
  | { step: 'images'; imageNumber: number; imageCount: number };
