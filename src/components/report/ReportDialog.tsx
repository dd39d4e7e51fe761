import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportProgress } from '../../domain/report';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ProgressBar } from '../ui/ProgressBar';
import { useAnnouncement } from '../ui/useAnnouncement';

interface ReportDialogProps {
  progress: ReportProgress | null;
  errorMessage: string | null;
  onCancel: () => void;
  onRetry: () => void;
  onClosed: () => void;
}

/** Shows progress and failure in one modal, because iOS cannot open a second one while the first closes. */
export function ReportDialog({
  progress,
  errorMessage,
  onCancel,
  onRetry,
  onClosed,
}: ReportDialogProps) {
  const { t } = useTranslation();
  // Retry stays while it runs; otherwise a double tap would land on Cancel.
  const [hasRetried, setHasRetried] = useState(false);

  // A screen reader notices a modal that opens, but not one whose content changes.
  useAnnouncement(errorMessage);

  function startRetry() {
    setHasRetried(true);
    onRetry();
  }

  function handleClosed() {
    setHasRetried(false);
    onClosed();
  }

  return (
    <Dialog
      visible={progress !== null || errorMessage !== null}
      animated={false}
      title={t(progress ? 'reports.progress.title' : 'reports.errors.title')}
      message={errorMessage ?? undefined}
      onClose={onCancel}
      onClosed={handleClosed}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('common.actions.cancel')}
            onPress={onCancel}
          />
          {(!progress || hasRetried) && (
            <Button
              label={t('common.actions.retry')}
              busy={progress !== null}
              onPress={startRetry}
            />
          )}
        </>
      }
    >
      {progress && <ProgressStatus progress={progress} />}
    </Dialog>
  );
}

function ProgressStatus({ progress }: { progress: ReportProgress }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText tone="secondary">
        {t(`reports.progress.${progress.step}`, progress)}
      </AppText>
      <ProgressBar
        label={t('reports.progress.title')}
        progress={
          progress.step === 'images'
            ? progress.imageNumber / progress.imageCount
            : undefined
        }
      />
    </>
  );
}
