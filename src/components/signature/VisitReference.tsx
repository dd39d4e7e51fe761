import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Visit } from '../../domain/entities';
import { joinDetails } from '../../i18n/bidi';
import { formatSiteTime } from '../../i18n/formatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { UserText } from '../ui/UserText';

interface VisitReferenceProps {
  projectName: string;
  visit: Visit;
}

/** A long project name is shortened, so that the signer always sees the visit and its date. */
export function VisitReference({ projectName, visit }: VisitReferenceProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { number, startedAt, utcOffsetMinutes } = visit;
  const details = joinDetails([
    t('common.visitNumber', { number }),
    formatSiteTime({ at: startedAt, utcOffsetMinutes }, 'date', language),
  ]);
  return (
    <View style={styles.line}>
      <UserText variant="caption" tone="muted" numberOfLines={1}>
        {projectName}
      </UserText>
      <AppText variant="caption" tone="muted" style={styles.details}>
        {`· ${details}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 0 },
  line: { flexDirection: 'row', gap: spacing.xs },
});
