import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProjectListEntry } from '../../domain/summaries';
import { joinDetails } from '../../i18n/bidi';
import { countDaysAgo, formatSiteTime } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { layout } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { UserText } from '../ui/UserText';
import { getLastVisitTime } from './getLastVisitTime';
import { StatusBadge } from './StatusBadge';
import { STATUS_TONES } from './statusTones';
import { WrappingRow } from './WrappingRow';

interface ProjectCardProps {
  project: ProjectListEntry;
  now: Date;
  onOpen: (projectId: string) => void;
}

export const ProjectCard = memo(function ProjectCardContent({
  project,
  now,
  onOpen,
}: ProjectCardProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { staleDayCount, openIssueCount } = project;
  const details = joinDetails([project.code, project.clientName]);

  function describeLastVisit(): string {
    const time = getLastVisitTime(project);
    if (!time) {
      return t('projects.noVisits');
    }
    switch (countDaysAgo(time, now)) {
      case 0:
        return t('projects.list.visitedToday');
      case 1:
        return t('projects.list.visitedYesterday');
      default:
        return t('projects.list.visitedOn', {
          date: formatSiteTime(time, 'date', language),
        });
    }
  }

  return (
    <Card
      testID="project-card"
      stripe={STATUS_TONES[project.status]}
      onPress={() => onOpen(project.id)}
    >
      <View style={layout.row}>
        <UserText
          testID="project-name"
          variant="heading"
          numberOfLines={2}
          style={layout.fill}
        >
          {project.name}
        </UserText>
        <StatusBadge status={project.status} />
      </View>
      {details !== '' && (
        <AppText variant="detail" tone="muted" numberOfLines={2}>
          {details}
        </AppText>
      )}
      <WrappingRow
        start={
          <IconText icon="calendar-outline">{describeLastVisit()}</IconText>
        }
      >
        {staleDayCount !== null && (
          <Badge
            tone="warning"
            icon="time-outline"
            label={t('common.counts.days', { count: staleDayCount })}
          />
        )}
        {openIssueCount > 0 && (
          <Badge
            tone="danger"
            icon="flag"
            label={t('common.counts.openIssues', { count: openIssueCount })}
          />
        )}
      </WrappingRow>
    </Card>
  );
});
