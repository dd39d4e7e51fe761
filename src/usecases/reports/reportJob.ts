import type { ReportProgress } from '../../domain/report';
import { ReportCancelledError } from '../../domain/reportErrors';

export interface ReportJob {
  signal?: AbortSignal;
  onProgress?: (progress: ReportProgress) => void;
}

/** Reports `progress`, or ends a cancelled job: a native step cannot be interrupted once it runs. */
export function beginStep(job: ReportJob, progress: ReportProgress): void {
  if (job.signal?.aborted) {
    throw new ReportCancelledError(
      `signal aborted before step ${progress.step}`,
    );
  }
  job.onProgress?.(progress);
}
