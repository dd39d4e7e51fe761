import { useTranslation } from 'react-i18next';
import { ItemLabelField } from '../../../components/checklistEditor/ItemLabelField';
import type { EditableEntry } from '../../../domain/checklistEdit';
import { useAutosavedLabel } from '../../../hooks/useAutosavedLabel';
import { joinDetails } from '../../../i18n/bidi';

export function EntryLabel({ entry }: { entry: EditableEntry }) {
  const { t } = useTranslation();
  return (
    <ItemLabelField
      {...useAutosavedLabel(entry)}
      detail={joinDetails([
        entry.done && t('visitTypes.checklistEdit.isDone'),
        entry.issueId && t('common.issue.label'),
        entry.note && t('visitTypes.checklistEdit.hasNote'),
        entry.photoCount > 0 &&
          t('common.counts.photos', { count: entry.photoCount }),
      ])}
    />
  );
}
