import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OpenIssue } from '../../domain/summaries';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Paragraphs } from '../ui/Paragraphs';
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
      label={t('projects.issues.openSince', { number: firstVisitNumber })}
    />
  );

  return (
    <Card
      testID="open-issue"
      stripe="danger"
      onPress={() => onOpenVisit(issue.latestVisitId)}
      style={layout.row}
    >
      <View style={styles.details}>
        <UserText variant="subheading">{issue.label}</UserText>
        {issue.note ? (
          <Paragraphs variant="detail" tone="secondary">
            {issue.note}
          </Paragraphs>
        ) : null}
        <WrappingRow start={sinceBadge}>
          {latestVisitNumber !== firstVisitNumber && (
            <AppText variant="caption" tone="muted">
              {t('projects.issues.latestVisit', { number: latestVisitNumber })}
            </AppText>
          )}
        </WrappingRow>
      </View>
      <Icon name="chevron-forward" tone="muted" />
    </Card>
  );
});

const styles = StyleSheet.create({ details: { flex: 1, gap: spacing.xs } });
