import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { DetailFallback } from '../../components/ui/DetailFallback';
import { Footer } from '../../components/ui/Footer';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useNow } from '../../hooks/useNow';
import { useProjectDetail } from '../../hooks/useProject';
import { isolateLtr } from '../../i18n/bidi';
import type { ScreenProps } from '../../navigation/routes';
import { ProjectPeopleSection } from '../people/ProjectPeopleSection';
import { useShareReport } from '../reports/useShareReport';
import { NewVisitSheet } from '../visitTypes/NewVisitSheet';
import { ProjectSummarySection } from './ProjectSummarySection';
import { ProjectTimeline } from './ProjectTimeline';

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const query = useProjectDetail(projectId);
  const { shareReport, reportDialog } = useShareReport({ projectId });
  const [isChoosingType, setIsChoosingType] = useState(false);

  if (!query.data) {
    return (
      <DetailFallback
        title={t('projects.detail.title')}
        query={query}
        onBack={navigation.goBack}
      />
    );
  }

  const { project, openIssues } = query.data;
  return (
    <Screen>
      <StackHeader
        title={project.name}
        subtitle={project.code && isolateLtr(project.code)}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon="create-outline"
            label={t('projects.form.editTitle')}
            onPress={() => navigation.navigate('ProjectEdit', { projectId })}
          />
        }
      />
      <ProjectTimeline project={project} now={now}>
        <ProjectSummarySection
          project={project}
          openIssues={openIssues}
          now={now}
        />
        <ProjectPeopleSection projectId={projectId} />
      </ProjectTimeline>
      <Footer>
        <Button
          icon="add"
          label={t('projects.detail.newVisit')}
          onPress={() => setIsChoosingType(true)}
        />
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('reports.share')}
          onPress={shareReport}
        />
      </Footer>
      <NewVisitSheet
        project={project}
        openIssueCount={openIssues.length}
        visible={isChoosingType}
        onClose={() => setIsChoosingType(false)}
      />
      {reportDialog}
    </Screen>
  );
}
