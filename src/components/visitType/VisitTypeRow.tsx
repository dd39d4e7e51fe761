import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/bidi';
import { IconCircle } from '../ui/IconCircle';
import type { ListRowProps } from '../ui/ListRow';
import { ListRow } from '../ui/ListRow';

const ICONS = {
  type: { icon: 'clipboard-outline', tone: 'primary' },
  template: { icon: 'copy-outline', tone: 'neutral' },
  archived: { icon: 'archive-outline', tone: 'neutral' },
} as const;

interface VisitTypeRowProps extends Pick<
  ListRowProps,
  'onPress' | 'accessory' | 'trailing'
> {
  name: string;
  itemCount: number;
  variant?: keyof typeof ICONS;
  isLastUsed?: boolean;
}

export function VisitTypeRow({
  name,
  itemCount,
  variant = 'type',
  isLastUsed = false,
  ...rowProps
}: VisitTypeRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      leading={<IconCircle {...ICONS[variant]} />}
      numberOfLines={3}
      title={name}
      subtitle={joinDetails([
        itemCount === 0
          ? t('visitTypes.noItems')
          : t('common.counts.checklistItems', { count: itemCount }),
        isLastUsed && t('visitTypes.newVisit.lastUsed'),
      ])}
    />
  );
}
