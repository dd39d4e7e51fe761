import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { NoMatchingProjects } from '../../components/project/NoMatchingProjects';
import { ProjectCard } from '../../components/project/ProjectCard';
import { ProjectFilterChips } from '../../components/project/ProjectFilterChips';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { TabHeader } from '../../components/ui/TabHeader';
import { useScrollReset } from '../../components/ui/useScrollReset';
import type { ProjectListEntry } from '../../domain/summaries';
import { useNow } from '../../hooks/useNow';
import { useProjectList } from '../../hooks/useProjectList';
import { layout } from '../../theme/layout';
import { useImportFlow } from '../backup/useImportFlow';
import { useProjectFilters } from './useProjectFilters';

export function ProjectsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { startImport, isPicking } = useImportFlow();
  const { filter, setFilter, searchText, setSearchText, showOnly } =
    useProjectFilters();
  const { counts, projects, error, refetch, loadNextPage } = useProjectList(
    filter,
    searchText,
  );
  const listRef = useScrollReset<ProjectListEntry>(`${filter}:${searchText}`);

  function openNewProject() {
    // A filter or search could hide the project that is about to be created.
    showOnly('all');
    navigation.navigate('ProjectEdit', {});
  }

  const openProject = useCallback(
    (projectId: string) => navigation.navigate('ProjectDetail', { projectId }),
    [navigation],
  );

  function renderContent() {
    if (error || !counts || !projects) {
      return (
        <QueryFallback
          query={{ data: undefined, error, refetch }}
          skeleton={<ListSkeleton />}
        />
      );
    }
    if (counts.all === 0) {
      return (
        <EmptyState
          icon="briefcase-outline"
          title={t('projects.list.emptyTitle')}
          message={t('projects.list.emptyMessage')}
        >
          <Button
            icon="add"
            label={t('projects.list.create')}
            onPress={openNewProject}
          />
          <Button
            variant="secondary"
            label={t('backup.import.action')}
            busy={isPicking}
            onPress={startImport}
          />
        </EmptyState>
      );
    }
    if (projects.length === 0) {
      return (
        <NoMatchingProjects
          filter={filter}
          isSearching={searchText.trim() !== ''}
          onShowAll={() => showOnly('all')}
        />
      );
    }
    const showsBanner = counts.stale > 0 && filter !== 'stale';
    return (
      <FlatList
        ref={listRef}
        testID="project-list"
        data={projects}
        extraData={now}
        keyExtractor={project => project.id}
        renderItem={({ item }) => (
          <ProjectCard project={item} now={now} onOpen={openProject} />
        )}
        ListHeaderComponent={
          showsBanner ? (
            <Banner
              tone="warning"
              icon="time-outline"
              title={t('projects.list.staleBanner', { count: counts.stale })}
              onPress={() => showOnly('stale')}
            />
          ) : null
        }
        onEndReached={loadNextPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={layout.content}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.projects')}
        action={
          <IconButton
            variant="filled"
            icon="add"
            label={t('projects.list.add')}
            onPress={openNewProject}
          />
        }
      >
        {counts && counts.all > 0 && (
          <>
            <SearchField
              label={t('projects.list.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <ProjectFilterChips
              filter={filter}
              counts={counts}
              onChange={setFilter}
            />
          </>
        )}
      </TabHeader>
      {renderContent()}
    </Screen>
  );
}
