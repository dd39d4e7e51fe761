import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import type { ReportProgress, ReportSubject } from '../domain/report';
import {
  createReport,
  shareReportFile,
} from '../usecases/reports/createReport';

type ReportSharingState =
  | { status: 'idle' }
  | { status: 'building'; progress: ReportProgress }
  | { status: 'built'; path: string }
  | { status: 'failed'; error: unknown };

/** Building and sharing are separate steps, because the progress dialog must close between them. */
export function useReportSharing(subject: ReportSubject) {
  const runtime = useRuntime();
  const [state, setState] = useState<ReportSharingState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function buildReport() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function updateState(nextState: ReportSharingState) {
      if (!signal.aborted) {
        setState(nextState);
      }
    }

    updateState({ status: 'building', progress: { step: 'collecting' } });
    createReport(runtime, subject, {
      signal,
      onProgress: progress => updateState({ status: 'building', progress }),
    }).then(
      path => updateState({ status: 'built', path }),
      (error: unknown) => updateState({ status: 'failed', error }),
    );
  }

  function cancelReport() {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  function shareBuiltReport() {
    if (state.status === 'built') {
      setState({ status: 'idle' });
      shareReportFile(runtime, state.path).catch((error: unknown) =>
        setState({ status: 'failed', error }),
      );
    }
  }

  return { state, buildReport, cancelReport, shareBuiltReport };
}
