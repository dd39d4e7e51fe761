import { useTranslation } from 'react-i18next';
import { PROJECT_STATUSES } from '../../domain/entities';
import type { ProjectFilter } from '../../domain/summaries';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

const CHOICES = ['all', ...PROJECT_STATUSES] as const;

interface ProjectFilterChipsProps {
  filter: ProjectFilter;
  counts: Record<ProjectFilter, number>;
  onChange: (filter: ProjectFilter) => void;
}

export function ProjectFilterChips({
  filter,
  counts,
  onChange,
}: ProjectFilterChipsProps) {
  const { t } = useTranslation();
  const isStaleFilter = filter === 'stale';
  // The key resets the scroll offset, so the chip that is added at the start is in view.
  return (
    <ChipRow key={String(isStaleFilter)}>
      {isStaleFilter && (
        <Chip
          removable
          label={t('projects.list.needsVisit')}
          onPress={() => onChange('all')}
        />
      )}
      {CHOICES.map(choice => (
        <Chip
          key={choice}
          label={
            choice === 'all'
              ? t('projects.list.all')
              : t(`common.status.${choice}`)
          }
          count={counts[choice]}
          selected={choice === filter}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipRow>
  );
}
