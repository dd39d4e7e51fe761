import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../domain/entities';
import { getDisplayPath } from '../../domain/visitRules';
import { useMediaUri } from '../../hooks/useMediaUri';
import { fixedColors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { MediaImage } from './MediaImage';

interface PhotoTileProps {
  photo: Photo;
  /** The photo's position in its visit, from 1. */
  number: number;
  /** For a tile the size of a button, which has no room for the markup badge. */
  compact?: boolean;
  onPress: () => void;
}

/** A thumbnail that fills its parent. */
export function PhotoTile({
  photo,
  number,
  compact = false,
  onPress,
}: PhotoTileProps) {
  const { t } = useTranslation();
  const isMarked = photo.markedPath !== null;
  const mediaPath = getDisplayPath(photo);
  const { status } = useMediaUri(mediaPath, 'thumbnail');
  const name = t(
    isMarked ? 'visits.photos.markedPhoto' : 'common.photoNumber',
    { number },
  );
  const hasImage = status === 'ready' || status === 'loading';
  return (
    <Touchable
      aria-label={hasImage ? name : `${name}. ${t(`common.media.${status}`)}`}
      accessibilityHint={photo.caption ?? undefined}
      onPress={onPress}
      style={layout.fill}
    >
      <MediaImage
        mediaPath={mediaPath}
        size="thumbnail"
        compact={compact}
        style={StyleSheet.absoluteFill}
      />
      {isMarked && !compact && (
        <View style={styles.badge}>
          <Icon name="brush" size="xs" color={fixedColors.onPhoto} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    end: spacing.xs,
    bottom: spacing.xs,
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.photoOverlay,
  },
});
