import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SiteTime } from '../../i18n/formatDate';
import { formatSiteTime } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

interface VisitDateCardProps {
  time: SiteTime;
  /** Names the site's UTC offset when it differs from the phone's. */
  offsetNote: string | null;
  /** Set when the visit changed after a signature. */
  editedAt: string | null;
  onChange: () => void;
}

export function VisitDateCard({
  time,
  offsetNote,
  editedAt,
  onChange,
}: VisitDateCardProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  return (
    <Card style={styles.card}>
      <Icon name="calendar-outline" tone="muted" />
      <View style={layout.fill}>
        <AppText weight="medium">
          {formatSiteTime(time, 'weekdayDateTime', language)}
        </AppText>
        {offsetNote !== null && (
          <AppText variant="caption" tone="muted">
            {offsetNote}
          </AppText>
        )}
        {editedAt !== null && (
          <AppText variant="caption" tone="warning">
            {t('visits.lastEdited', {
              time: formatSiteTime(
                { ...time, at: editedAt },
                'dateTime',
                language,
              ),
            })}
          </AppText>
        )}
      </View>
      <Button
        variant="link"
        label={t('visits.date.change')}
        onPress={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
