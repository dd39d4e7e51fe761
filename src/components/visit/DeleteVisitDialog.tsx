import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { IssueRemovalEffects } from '../../domain/issues';
import type { VisitSummary } from '../../domain/summaries';
import { formatCounts, formatList } from '../../i18n/formatText';
import { Banner } from '../ui/Banner';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { ConfirmationProps } from '../ui/ConfirmDialog';

interface DeleteVisitDialogProps extends ConfirmationProps {
  visit: VisitSummary;
  issueEffects: IssueRemovalEffects;
}

function describeDeletion(visit: VisitSummary, t: TFunction): string {
  const contents = formatCounts(
    [
      ['checklistItems', visit.itemCount],
      ['photos', visit.photoCount],
      ['signatures', visit.attendeeCount],
    ],
    t,
  );
  return t('visits.delete.message', {
    contents: formatList([t('visits.delete.notes'), ...contents], t),
  });
}

export function DeleteVisitDialog({
  visit,
  issueEffects: { reopenedCount, removedCount },
  ...dialogProps
}: DeleteVisitDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      destructive
      title={t('visits.delete.title', { number: visit.number })}
      message={describeDeletion(visit, t)}
      confirmLabel={t('common.actions.delete')}
    >
      {reopenedCount > 0 && (
        <Banner
          tone="warning"
          icon="flag"
          title={t('visits.delete.reopenedIssues', { count: reopenedCount })}
        />
      )}
      {removedCount > 0 && (
        <Banner
          tone="warning"
          icon="flag"
          title={t('visits.delete.removedIssues', { count: removedCount })}
        />
      )}
    </ConfirmDialog>
  );
}
