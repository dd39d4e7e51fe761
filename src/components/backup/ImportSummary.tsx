import { useTranslation } from 'react-i18next';
import type { BackupContent, PhoneSummary } from '../../domain/backupFormat';
import { countRecords } from '../../domain/backupFormat';
import { Banner } from '../ui/Banner';
import { RecordCountTable } from './RecordCountTable';

interface ImportSummaryProps {
  backup: BackupContent;
  /** Null when the phone's records cannot be read. */
  phone: PhoneSummary | null;
}

/** The warning comes first, so that a small screen shows it without scrolling. */
export function ImportSummary({ backup, phone }: ImportSummaryProps) {
  const { t } = useTranslation();
  const newerVisitCount = phone?.newerVisitCount ?? 0;
  const newerVisitsText =
    newerVisitCount > 0
      ? t('backup.import.newerVisits', { count: newerVisitCount })
      : null;
  return (
    <>
      <Banner
        tone={newerVisitsText ? 'danger' : 'warning'}
        icon="warning-outline"
        title={t('backup.import.warning')}
        detail={phone ? newerVisitsText : t('backup.import.damagedPhone')}
      />
      {backup.missingFiles.length > 0 && (
        <Banner
          tone="warning"
          icon="image-outline"
          title={t('backup.import.missingFiles', {
            count: backup.missingFiles.length,
          })}
          detail={t('backup.import.missingFilesDetail')}
        />
      )}
      <RecordCountTable
        backupCounts={countRecords(backup.records)}
        phoneCounts={phone?.counts}
      />
    </>
  );
}
