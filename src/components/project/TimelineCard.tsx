import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimelineVisit } from '../../domain/summaries';
import { TIMELINE_THUMBNAIL_COUNT } from '../../domain/summaries';
import { isolateLtr } from '../../i18n/bidi';
import { formatRelativeDate, formatSiteTime } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { UserText } from '../ui/UserText';
import { WrappingRow } from './WrappingRow';

interface TimelineCardProps {
  visit: TimelineVisit;
  now: Date;
  onPress: () => void;
}

/** Always the same number of slots, so that a single photo keeps the size of a thumbnail. */
function Thumbnails({ mediaPaths }: { mediaPaths: string[] }) {
  return (
    <View style={styles.thumbnails}>
      {Array.from({ length: TIMELINE_THUMBNAIL_COUNT }, (_, index) => {
        const mediaPath = mediaPaths[index];
        return mediaPath ? (
          <MediaImage
            key={mediaPath}
            compact
            size="thumbnail"
            mediaPath={mediaPath}
            style={styles.thumbnail}
          />
        ) : (
          <View key={index} style={layout.fill} />
        );
      })}
    </View>
  );
}

export function TimelineCard({ visit, now, onPress }: TimelineCardProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const {
    doneCount,
    itemCount,
    photoCount,
    attendeeCount,
    issueCount,
    fixedIssueCount,
  } = visit;
  const startTime = {
    at: visit.startedAt,
    utcOffsetMinutes: visit.utcOffsetMinutes,
  };
  const startText = t('projects.timeline.dayAndTime', {
    day: formatRelativeDate(startTime, now, language, t),
    time: formatSiteTime(startTime, 'time', language),
  });
  const issuesText =
    issueCount > 0 && t('common.counts.issues', { count: issueCount });
  const fixedText =
    fixedIssueCount > 0 &&
    t('projects.timeline.fixed', { count: fixedIssueCount });
  // The icons beside the counts are decorative, so the name spells them out.
  const accessibleName = [
    t('common.visitNumber', { number: visit.number }),
    visit.visitTypeName,
    startText,
    t('common.checklistProgress', { doneCount, itemCount }),
    t('common.counts.photos', { count: photoCount }),
    t('common.counts.signatures', { count: attendeeCount }),
    issuesText,
    fixedText,
  ]
    .filter(Boolean)
    .join('. ');

  const counts = (
    <View style={styles.counts}>
      <IconText icon="checkbox-outline" variant="caption">
        {isolateLtr(`${doneCount}/${itemCount}`)}
      </IconText>
      <IconText icon="image-outline" variant="caption">
        {photoCount}
      </IconText>
      <IconText icon="people-outline" variant="caption">
        {attendeeCount}
      </IconText>
    </View>
  );

  return (
    <Card
      testID="timeline-visit"
      aria-label={accessibleName}
      onPress={onPress}
      style={styles.card}
    >
      <WrappingRow
        start={<UserText variant="subheading">{visit.visitTypeName}</UserText>}
      >
        <AppText variant="caption" tone="muted">
          {startText}
        </AppText>
      </WrappingRow>
      {photoCount > 0 && <Thumbnails mediaPaths={visit.thumbnailPaths} />}
      <WrappingRow start={counts}>
        {fixedText && (
          <Badge tone="success" icon="checkmark" label={fixedText} />
        )}
        {issuesText && <Badge tone="danger" icon="flag" label={issuesText} />}
      </WrappingRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md },
  thumbnails: { flexDirection: 'row', gap: spacing.xs },
  thumbnail: { flex: 1, aspectRatio: 1 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    maxWidth: '100%',
  },
});
