import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoImage } from '../../drawing/markup';
import { layout } from '../../theme/layout';
import { useViewSize } from '../drawing/useViewSize';
import { EmptyState } from '../ui/EmptyState';
import { Spinner } from '../ui/Spinner';
import type { MarkupCanvasProps } from './MarkupCanvas';
import { MarkupCanvas } from './MarkupCanvas';

interface PhotoStageProps extends Omit<
  MarkupCanvasProps,
  'image' | 'viewport'
> {
  /** Undefined while it loads. */
  photoImage: PhotoImage | undefined;
}

/** The photo's canvas, or why it cannot be shown. */
export function PhotoStage({ photoImage, ...canvasProps }: PhotoStageProps) {
  const { t } = useTranslation();
  const { size: viewSize, onLayout } = useViewSize();

  function renderContent() {
    if (!photoImage) {
      return <Spinner />;
    }
    if (photoImage.status !== 'ready') {
      return (
        <EmptyState
          icon="image-outline"
          tone="warning"
          title={t(`photos.imageStatus.${photoImage.status}`)}
          message={t('photos.restoreHint')}
        />
      );
    }
    return (
      <View
        accessible
        role="img"
        aria-label={t('photos.canvas')}
        accessibilityHint={t('photos.canvasHint')}
        accessibilityIgnoresInvertColors
        style={layout.fill}
      >
        {viewSize && (
          <MarkupCanvas
            {...canvasProps}
            image={photoImage.image}
            viewport={{ imageSize: photoImage.size, viewSize }}
          />
        )}
      </View>
    );
  }

  return (
    <View onLayout={onLayout} style={styles.stage}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
});
