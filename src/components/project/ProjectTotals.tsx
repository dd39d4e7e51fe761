import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProjectOverview } from '../../domain/summaries';
import { formatRelativeDate } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { getLastVisitTime } from './getLastVisitTime';

interface ProjectTotalsProps {
  project: ProjectOverview;
  now: Date;
}

export function ProjectTotals({ project, now }: ProjectTotalsProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const lastVisitTime = getLastVisitTime(project);
  const totals = [
    { label: t('projects.detail.visits'), value: project.visitCount },
    { label: t('visits.photos.title'), value: project.photoCount },
    {
      label: t('projects.detail.lastVisit'),
      value: lastVisitTime
        ? formatRelativeDate(lastVisitTime, now, language, t)
        : t('projects.detail.noLastVisit'),
    },
  ];

  return (
    <View style={styles.totals}>
      {totals.map(({ label, value }) => (
        <View
          key={label}
          accessible
          testID="project-total"
          style={styles.total}
        >
          <AppText centered variant="heading">
            {value}
          </AppText>
          <AppText centered variant="caption" tone="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  total: { flexGrow: 1 },
});
