import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ReportDialog } from '../../components/report/ReportDialog';
import type { ReportSubject } from '../../domain/report';
import { useReportSharing } from '../../hooks/useReportSharing';
import { describeReportError } from '../../i18n/describeReportError';

/** The "Share report" action of a screen, which must also render `reportDialog`. */
export function useShareReport(subject: ReportSubject): {
  shareReport: () => void;
  reportDialog: ReactNode;
} {
  const { t } = useTranslation();
  const { state, buildReport, cancelReport, shareBuiltReport } =
    useReportSharing(subject);

  function shareReport() {
    Keyboard.dismiss();
    buildReport();
  }

  return {
    shareReport,
    reportDialog: (
      <ReportDialog
        progress={state.status === 'building' ? state.progress : null}
        errorMessage={
          state.status === 'failed' ? describeReportError(state.error, t) : null
        }
        onCancel={cancelReport}
        onRetry={buildReport}
        onClosed={shareBuiltReport}
      />
    ),
  };
}
