import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Attendance } from '../../domain/entities';
import { joinDetails } from '../../i18n/bidi';
import { countDaysAgo, formatSiteTime } from '../../i18n/formatDate';
import { formatLocation } from '../../i18n/formatText';
import { useLanguage } from '../../i18n/useLanguage';
import { fixedColors } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/tokens';
import { useScaledWidth } from '../../theme/useScaledWidth';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { UserText } from '../ui/UserText';

/** Below this scaled width, the coordinates would break in two beside the time. */
const MIN_INLINE_WIDTH = 385;

interface AttendeeRowProps {
  attendance: Attendance;
  /** A signature from another day than this shows its date too. */
  visitStartedAt: string;
  onPress: (attendance: Attendance) => void;
}

export const AttendeeRow = memo(function AttendeeRowContent({
  attendance,
  visitStartedAt,
  onPress,
}: AttendeeRowProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const styles = useStyles();
  const { name, role, company, signedAt, utcOffsetMinutes } = attendance;
  const time = { at: signedAt, utcOffsetMinutes };
  const isVisitDay = countDaysAgo(time, new Date(visitStartedAt)) === 0;
  const isInline = useScaledWidth() >= MIN_INLINE_WIDTH;
  const facts = [
    formatSiteTime(time, isVisitDay ? 'time' : 'dateTime', language),
    formatLocation(attendance, t),
  ];
  const affiliation = joinDetails([role, company]);

  return (
    <Touchable onPress={() => onPress(attendance)} style={styles.row}>
      <View style={layout.fill}>
        <UserText variant="subheading" numberOfLines={2}>
          {name}
        </UserText>
        {affiliation !== '' && (
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {affiliation}
          </AppText>
        )}
        <AppText variant="caption" tone="muted">
          {isInline ? joinDetails(facts) : facts.join('\n')}
        </AppText>
      </View>
      <MediaImage
        compact
        size="full"
        mediaPath={attendance.signaturePath}
        style={styles.signature}
      />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  signature: {
    width: 80,
    height: 52,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: fixedColors.paper,
  },
}));
