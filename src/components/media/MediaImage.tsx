import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Image, View } from 'react-native';
import { useMediaUri } from '../../hooks/useMediaUri';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface MediaImageProps {
  mediaPath: string;
  /** A thumbnail is cropped to fill the frame; a full image is shown whole. */
  size: 'thumbnail' | 'full';
  /** The accessible name. Omit it inside a control that has its own. */
  label?: string;
  /** For a frame too small for the placeholder's words, which then only screen readers get. */
  compact?: boolean;
  /** Gives the frame its size. */
  style?: StyleProp<ViewStyle>;
}

/** A stored photo or signature, or a labelled placeholder when its file cannot be shown. */
export function MediaImage({
  mediaPath,
  size,
  label,
  compact = false,
  style,
}: MediaImageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const media = useMediaUri(mediaPath, size);
  const [failedUri, setFailedUri] = useState<string>();

  function renderContent() {
    if (media.status === 'loading') {
      return null;
    }
    if (media.status === 'ready' && media.uri !== failedUri) {
      return (
        <Image
          source={{ uri: media.uri }}
          resizeMode={size === 'thumbnail' ? 'cover' : 'contain'}
          accessible={Boolean(label)}
          aria-label={label}
          aria-hidden={!label}
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(media.uri)}
          style={styles.image}
        />
      );
    }
    const cause = t(
      `common.media.${media.status === 'missing' ? 'missing' : 'unreadable'}`,
    );
    return (
      <View accessible role="img" aria-label={cause} style={styles.placeholder}>
        <Icon name="alert-circle-outline" tone="muted" />
        {!compact && (
          <AppText centered variant="caption" tone="secondary">
            {cause}
          </AppText>
        )}
      </View>
    );
  }

  return <View style={[styles.frame, style]}>{renderContent()}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceAlt,
  },
  image: { width: '100%', height: '100%' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.surfaceAlt,
  },
}));
