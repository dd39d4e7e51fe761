import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QueuedPhoto } from '../../domain/pendingPhoto';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';

interface QueuedPhotoTileProps {
  status: QueuedPhoto['status'];
  /** For a tile the size of a button, whose status then only screen readers get in words. */
  compact?: boolean;
  /** The buttons of a failed photo. */
  actions?: ReactNode;
}

/** The tile of a photo that is not stored yet. It fills its parent. */
export function QueuedPhotoTile({
  status,
  compact = false,
  actions,
}: QueuedPhotoTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFailed = status === 'failed';
  const label = t(`common.saveStatus.${status}`);
  const tileStyle = [styles.tile, isFailed && styles.failed];

  if (compact) {
    return (
      <View accessible role="img" aria-label={label} style={tileStyle}>
        {isFailed ? <Icon name="alert-circle" tone="danger" /> : <Spinner />}
      </View>
    );
  }
  return (
    <View style={tileStyle}>
      {!isFailed && <Spinner />}
      <AppText
        centered
        variant="caption"
        weight={isFailed ? 'semibold' : 'regular'}
        tone={isFailed ? 'danger' : 'muted'}
      >
        {label}
      </AppText>
      {isFailed && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceAlt,
  },
  failed: { backgroundColor: tones.danger.tint },
  actions: { flexDirection: 'row' },
}));
