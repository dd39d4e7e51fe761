import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ProjectOverviewCard } from '../../components/project/ProjectOverviewCard';
import { Banner } from '../../components/ui/Banner';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import type { Coordinates } from '../../domain/coordinates';
import { buildMapsUrl } from '../../domain/coordinates';
import type { OpenIssue, ProjectOverview } from '../../domain/summaries';
import { useUrlOpener } from '../../hooks/useUrlOpener';
import { joinDetails } from '../../i18n/bidi';

interface ProjectSummarySectionProps {
  project: ProjectOverview;
  openIssues: OpenIssue[];
  now: Date;
}

export function ProjectSummarySection({
  project,
  openIssues,
  now,
}: ProjectSummarySectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const urlOpener = useUrlOpener();
  const showSnackbar = useSnackbar();
  const [oldestIssue] = openIssues;

  async function openMaps(coordinates: Coordinates) {
    const result = await urlOpener.openUrl(
      buildMapsUrl(coordinates, Platform.OS),
    );
    if (result === 'unavailable') {
      showSnackbar({ message: t('projects.detail.noMapsApp') });
    }
  }

  return (
    <>
      {project.status === 'completed' && (
        <Banner
          tone="primary"
          icon="checkmark-circle-outline"
          title={t('common.status.completed')}
          detail={t('projects.detail.completedDetail')}
        />
      )}
      <ProjectOverviewCard project={project} now={now} onOpenMaps={openMaps} />
      {oldestIssue && (
        <Banner
          tone="danger"
          icon="flag"
          title={t('common.counts.openIssues', { count: openIssues.length })}
          detail={joinDetails([
            oldestIssue.label,
            t('projects.detail.sinceVisit', {
              number: oldestIssue.firstVisitNumber,
            }),
          ])}
          onPress={() =>
            navigation.navigate('OpenIssues', { projectId: project.id })
          }
        />
      )}
    </>
  );
}
