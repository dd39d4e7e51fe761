import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { ProjectFilter } from '../../domain/summaries';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface NoMatchingProjectsProps {
  filter: ProjectFilter;
  isSearching: boolean;
  onShowAll: () => void;
}

export function NoMatchingProjects({
  filter,
  isSearching,
  onShowAll,
}: NoMatchingProjectsProps) {
  const { t } = useTranslation();
  const showAllButton = (
    <Button
      variant="secondary"
      label={t('projects.list.showAll')}
      onPress={onShowAll}
    />
  );

  if (isSearching) {
    // Compact, so that it stays above the keyboard.
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState
          compact
          icon="search-outline"
          title={t('projects.list.noResults')}
          message={t('projects.list.noResultsMessage')}
        >
          {showAllButton}
        </EmptyState>
      </ScrollView>
    );
  }
  if (filter === 'stale') {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t('projects.list.noneStale')}
        message={t('projects.list.noneStaleMessage')}
      >
        {showAllButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t('projects.list.noResults')}
      message={t('projects.list.noneWithStatus')}
    >
      {showAllButton}
    </EmptyState>
  );
}
