import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OpenIssue } from '../../domain/summaries';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { UserText } from '../ui/UserText';
import { WrappingRow } from './WrappingRow';

interface OpenIssueCardProps {
  issue: OpenIssue;
  onOpenVisit: (visitId: string) => void;
}

export const OpenIssueCard = memo(function OpenIssueCardContent({
  issue,
  onOpenVisit,
}: OpenIssueCardProps) {
  const { t } = useTranslation();
  const { firstVisitNumber, latestVisitNumber } = issue;
  const sinceBadge = (
    <Badge
      tone="danger"
      icon="flag"
      label={t('common.issue.openSince', { number: firstVisitNumber })}
    />
  );

  return (
    <Card
      testID="open-issue"
      stripe="danger"
      onPress={() => onOpenVisit(issue.latestVisitId)}
      style={styles.card}
    >
      <View style={styles.summary}>
        <View style={layout.fill}>
          <UserText variant="subheading" numberOfLines={3}>
            {issue.label}
          </UserText>
          {issue.note ? (
            <UserText variant="detail" tone="secondary" numberOfLines={4}>
              {issue.note}
            </UserText>
          ) : null}
        </View>
        {issue.photoPath !== null && (
          <MediaImage
            compact
            size="thumbnail"
            mediaPath={issue.photoPath}
            style={styles.photo}
          />
        )}
      </View>
      <WrappingRow start={sinceBadge}>
        {latestVisitNumber !== firstVisitNumber && (
          <AppText variant="caption" tone="muted">
            {t('common.issue.lastRecorded', { number: latestVisitNumber })}
          </AppText>
        )}
      </WrappingRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { flexDirection: 'row', gap: spacing.md },
  photo: { width: 64, height: 64 },
});
