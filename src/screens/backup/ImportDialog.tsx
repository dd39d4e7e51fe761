import { useTranslation } from 'react-i18next';
import { ImportSummary } from '../../components/backup/ImportSummary';
import { Button } from '../../components/ui/Button';
import type { DialogProps } from '../../components/ui/Dialog';
import { Dialog } from '../../components/ui/Dialog';
import { IconText } from '../../components/ui/IconText';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import type { ImportState } from '../../hooks/useBackupImport';
import { usePhoneTimeFormatter } from '../../hooks/usePhoneTimeFormatter';
import { describeBackupError } from '../../i18n/describeBackupError';

type DialogContent = Pick<
  DialogProps,
  'title' | 'message' | 'children' | 'actions'
>;

interface ImportDialogProps {
  state: ImportState;
  onConfirm: () => void;
  onChooseAnother: () => void;
  onClose: () => void;
  onClosed: () => void;
}

/** One modal for every step, because iOS drops a modal that opens while another closes. */
export function ImportDialog({
  state,
  onConfirm,
  onChooseAnother,
  onClose,
  onClosed,
}: ImportDialogProps) {
  const { t } = useTranslation();
  const formatPhoneTime = usePhoneTimeFormatter();

  function describeProgress(title: string, progress?: number): DialogContent {
    return {
      title,
      message: t('backup.keepOpen'),
      children: <ProgressBar label={title} progress={progress} />,
    };
  }

  function getContent(): DialogContent | null {
    switch (state.step) {
      case 'checking':
        return describeProgress(t('backup.import.checking'));
      case 'importing':
        return describeProgress(t('backup.import.progress'), state.progress);
      case 'confirming':
        return {
          title: t('backup.import.title'),
          message: t('backup.import.exportedAt', {
            date: formatPhoneTime(state.backup.exportedAt, 'dateTime'),
          }),
          children: <ImportSummary backup={state.backup} phone={state.phone} />,
          actions: (
            <>
              <Button
                variant="secondary"
                label={t('common.actions.cancel')}
                onPress={onClose}
              />
              <Button
                variant="destructive"
                label={t('common.actions.confirm')}
                onPress={onConfirm}
              />
            </>
          ),
        };
      case 'failed':
        return {
          title: t('backup.import.failed'),
          message: describeBackupError(state.error, t),
          children: (
            <IconText icon="shield-checkmark-outline" tone="success">
              {t('backup.import.unchanged')}
            </IconText>
          ),
          actions: (
            <>
              <Button
                variant="secondary"
                label={t('common.actions.close')}
                onPress={onClose}
              />
              <Button
                label={t('backup.import.chooseAnother')}
                onPress={onChooseAnother}
              />
            </>
          ),
        };
      default:
        return null;
    }
  }

  const content = getContent();
  // A screen reader notices a modal that opens, but not one whose content changes.
  useAnnouncement(content?.title ?? null);
  return (
    <Dialog
      title={t('backup.import.action')}
      {...content}
      visible={content !== null}
      animated={false}
      onClose={() => content?.actions && onClose()}
      onClosed={onClosed}
    />
  );
}
