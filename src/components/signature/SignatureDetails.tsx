import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Attendance } from '../../domain/entities';
import { joinDetails } from '../../i18n/bidi';
import { formatSiteTime, formatUtcOffset } from '../../i18n/formatDate';
import { formatLocation } from '../../i18n/formatText';
import { useLanguage } from '../../i18n/useLanguage';
import { fixedColors } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { MediaImage } from '../media/MediaImage';
import { IconText } from '../ui/IconText';

/** A signature at full size, with who signed, when and where. */
export function SignatureDetails({ attendance }: { attendance: Attendance }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const styles = useStyles();
  const { name, role, company, signedAt, utcOffsetMinutes } = attendance;
  const time = { at: signedAt, utcOffsetMinutes };
  const affiliation = joinDetails([role, company]);

  return (
    <>
      <MediaImage
        size="full"
        mediaPath={attendance.signaturePath}
        label={t('signatures.signatureOf', { name })}
        style={styles.signature}
      />
      <View style={styles.facts}>
        {affiliation !== '' && (
          <IconText icon="briefcase-outline" tone="secondary">
            {affiliation}
          </IconText>
        )}
        <IconText icon="time-outline" tone="secondary">
          {joinDetails([
            formatSiteTime(time, 'weekdayDateTime', language),
            formatUtcOffset(utcOffsetMinutes),
          ])}
        </IconText>
        <IconText icon="location-outline" tone="secondary">
          {formatLocation(attendance, t)}
        </IconText>
        <IconText icon="lock-closed-outline">{t('signatures.locked')}</IconText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  signature: {
    height: 190,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: fixedColors.paper,
  },
  facts: { gap: spacing.sm },
}));
