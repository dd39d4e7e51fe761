import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RecordCounts } from '../../domain/backupFormat';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

const ROW_NAMES = [
  'projects',
  'visits',
  'photos',
  'signatures',
  'people',
  'visitTypes',
] as const;

interface RecordCountTableProps {
  backupCounts: RecordCounts;
  /** Absent when the phone's records cannot be read. */
  phoneCounts?: RecordCounts;
}

export function RecordCountTable({
  backupCounts,
  phoneCounts,
}: RecordCountTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {/* Each row's accessible name includes the column headings. */}
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <AppText centered variant="caption" tone="muted" style={styles.count}>
          {t('backup.import.columns.backup')}
        </AppText>
        {phoneCounts && (
          <AppText centered variant="caption" tone="muted" style={styles.count}>
            {t('backup.import.columns.phone')}
          </AppText>
        )}
      </View>
      {ROW_NAMES.map(name => {
        const label = t(`backup.import.rows.${name}`);
        const backupCount = backupCounts[name];
        const phoneCount = phoneCounts?.[name];
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={t(
              `backup.import.${phoneCounts ? 'bothCounts' : 'backupCount'}`,
              { label, backupCount, phoneCount },
            )}
            style={[styles.row, styles.divided]}
          >
            <AppText variant="detail" tone="secondary" style={styles.label}>
              {label}
            </AppText>
            <AppText centered variant="label" style={styles.count}>
              {backupCount}
            </AppText>
            {phoneCounts && (
              <AppText
                centered
                variant="detail"
                tone="muted"
                style={styles.count}
              >
                {phoneCount}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  label: { flex: 4 },
  count: { flex: 3 },
}));
