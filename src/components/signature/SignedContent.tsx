import { useTranslation } from 'react-i18next';
import type { VisitSummary } from '../../domain/summaries';
import { joinDetails } from '../../i18n/bidi';
import { formatCounts } from '../../i18n/formatText';
import { IconText } from '../ui/IconText';

/** One line that tells the signer what the visit records. */
export function SignedContent({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const { doneCount, itemCount, issueCount, photoCount } = visit;
  const summary = joinDetails([
    itemCount > 0 && t('common.checklistProgress', { doneCount, itemCount }),
    ...formatCounts(
      [
        ['issues', issueCount],
        ['photos', photoCount],
      ],
      t,
    ),
  ]);
  return (
    <IconText icon="clipboard-outline">
      {summary || t('signatures.nothingRecorded')}
    </IconText>
  );
}
