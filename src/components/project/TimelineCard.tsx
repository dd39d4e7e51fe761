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
import type { IconName } from '../ui/Icon';
import { IconText } from '../ui/IconText';
import { UserText } from '../ui/UserText';
import { WrappingRow } from './WrappingRow';

interface TimelineCardProps {
  visit: TimelineVisit;
  now: Date;
}

interface IconCountProps {
  icon: IconName;
  value: string | number;
  /** What the icon and the value mean together, for screen readers. */
  label: string;
}

function IconCount({ icon, value, label }: IconCountProps) {
  return (
    <View role="img" aria-label={label}>
      <IconText icon={icon} variant="caption">
        {value}
      </IconText>
    </View>
  );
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

export function TimelineCard({ visit, now }: TimelineCardProps) {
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

  const counts = (
    <View style={styles.counts}>
      <IconCount
        icon="checkbox-outline"
        value={isolateLtr(`${doneCount}/${itemCount}`)}
        label={t('common.checklistProgress', { doneCount, itemCount })}
      />
      <IconCount
        icon="image-outline"
        value={photoCount}
        label={t('common.counts.photos', { count: photoCount })}
      />
      <IconCount
        icon="people-outline"
        value={attendeeCount}
        label={t('common.counts.signatures', { count: attendeeCount })}
      />
    </View>
  );

  return (
    <Card style={styles.card}>
      <WrappingRow
        start={
          <UserText variant="subheading" numberOfLines={2}>
            {visit.visitTypeName}
          </UserText>
        }
      >
        <AppText variant="caption" tone="muted">
          {startText}
        </AppText>
      </WrappingRow>
      {photoCount > 0 && <Thumbnails mediaPaths={visit.thumbnailPaths} />}
      <WrappingRow start={counts}>
        {fixedIssueCount > 0 && (
          <Badge
            tone="success"
            icon="checkmark"
            label={t('projects.timeline.fixed', { count: fixedIssueCount })}
          />
        )}
        {issueCount > 0 && (
          <Badge
            tone="danger"
            icon="flag"
            label={t('common.counts.issues', { count: issueCount })}
          />
        )}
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
