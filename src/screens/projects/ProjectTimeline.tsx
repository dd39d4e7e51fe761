import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { TimelineRow } from '../../components/project/TimelineRow';
import { EmptySection } from '../../components/ui/EmptySection';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useScrollReset } from '../../components/ui/useScrollReset';
import type { ProjectOverview, TimelineVisit } from '../../domain/summaries';
import { useProjectTimeline } from '../../hooks/useProject';
import { spacing } from '../../theme/tokens';

/** Each row decodes up to four images, so fewer are mounted than FlatList's defaults of 10 and 21. */
const INITIAL_ROW_COUNT = 5;
const WINDOW_SIZE = 7;

interface ProjectTimelineProps {
  project: ProjectOverview;
  now: Date;
  /** The sections above the visits, which scroll with them. */
  children: ReactNode;
}

export function ProjectTimeline({
  project,
  now,
  children,
}: ProjectTimelineProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeline = useProjectTimeline(project.id);
  const { visitCount, lastVisitNumber } = project;
  // A new visit is listed first, and can be started from far down the timeline.
  const listRef = useScrollReset<TimelineVisit>(lastVisitNumber);

  const openVisit = useCallback(
    (visitId: string) => navigation.navigate('VisitDetail', { visitId }),
    [navigation],
  );

  function renderListEnd() {
    if (visitCount === 0) {
      return (
        <EmptySection
          icon="clipboard-outline"
          title={t('projects.noVisits')}
          message={t('projects.timeline.emptyMessage')}
        />
      );
    }
    // Later pages load before they scroll into view, so a skeleton for them would only animate unseen.
    return timeline.data && !timeline.error ? null : (
      <QueryFallback
        compact
        query={timeline}
        skeleton={<ListSkeleton count={1} />}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="project-timeline"
      data={timeline.data}
      extraData={now}
      keyExtractor={visit => visit.id}
      renderItem={({ item, index }) => (
        <TimelineRow
          visit={item}
          now={now}
          isLast={index === visitCount - 1}
          onOpen={openVisit}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeader
            title={t('projects.detail.visits')}
            detail={visitCount || undefined}
          />
        </View>
      }
      ListFooterComponent={renderListEnd()}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      onEndReached={timeline.loadNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // No gap between rows: the timeline's line runs through the space below each card.
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
