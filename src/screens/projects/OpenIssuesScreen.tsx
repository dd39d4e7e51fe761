import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { OpenIssueCard } from '../../components/project/OpenIssueCard';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useProjectDetail } from '../../hooks/useProject';
import { isolateText } from '../../i18n/bidi';
import type { ScreenProps } from '../../navigation/routes';
import { layout } from '../../theme/layout';

export function OpenIssuesScreen({ route }: ScreenProps<'OpenIssues'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProjectDetail(route.params.projectId);

  const openVisit = useCallback(
    (visitId: string) => navigation.navigate('VisitDetail', { visitId }),
    [navigation],
  );

  function renderContent() {
    if (!query.data) {
      return (
        <QueryFallback
          query={query}
          skeleton={<ListSkeleton />}
          onBack={navigation.goBack}
        />
      );
    }
    if (query.data.openIssues.length === 0) {
      return (
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('projects.issues.emptyTitle')}
          message={t('projects.issues.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('projects.issues.backToProject')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      );
    }
    return (
      <FlatList
        data={query.data.openIssues}
        keyExtractor={issue => issue.issueId}
        renderItem={({ item }) => (
          <OpenIssueCard issue={item} onOpenVisit={openVisit} />
        )}
        ListHeaderComponent={
          <AppText variant="detail" tone="muted">
            {t('projects.issues.hint')}
          </AppText>
        }
        contentContainerStyle={layout.content}
      />
    );
  }

  return (
    <Screen insetBottom>
      <StackHeader
        title={t('projects.issues.title')}
        subtitle={query.data && isolateText(query.data.project.name)}
        onBack={navigation.goBack}
      />
      {renderContent()}
    </Screen>
  );
}
