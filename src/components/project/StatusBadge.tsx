import { useTranslation } from 'react-i18next';
import type { ProjectStatus } from '../../domain/entities';
import { Badge } from '../ui/Badge';
import { STATUS_TONES } from './statusTones';

export function StatusBadge({ status }: { status: ProjectStatus }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}
