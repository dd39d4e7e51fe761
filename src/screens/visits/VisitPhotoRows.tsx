import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoTile } from '../../components/media/PhotoTile';
import { QueuedPhotoTile } from '../../components/media/QueuedPhotoTile';
import { AppText } from '../../components/ui/AppText';
import { EmptySection } from '../../components/ui/EmptySection';
import { IconButton } from '../../components/ui/IconButton';
import { SectionHeader } from '../../components/ui/SectionHeader';
import type { QueuedPhoto } from '../../domain/pendingPhoto';
import { useRetryPhotos } from '../../hooks/useVisitPhotos';
import { isolateLtr } from '../../i18n/bidi';
import { layout } from '../../theme/layout';
import { spacing, targetSizes } from '../../theme/tokens';
import type { PhotoCell } from './visitRows';
import { PHOTO_COLUMN_COUNT } from './visitRows';

/** The grid shows the rest. */
const MAX_ITEM_THUMBNAIL_COUNT = 3;

interface CellTileProps {
  cell: PhotoCell;
  compact?: boolean;
  onRemove?: (photo: QueuedPhoto) => void;
}

function CellTile({ cell, compact, onRemove }: CellTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const retryPhotos = useRetryPhotos();
  const { kind, photo, number } = cell;

  if (kind === 'stored') {
    return (
      <PhotoTile
        photo={photo}
        number={number}
        compact={compact}
        onPress={() =>
          navigation.navigate('PhotoMarkup', { photoId: photo.id })
        }
      />
    );
  }
  return (
    <QueuedPhotoTile
      status={photo.status}
      compact={compact}
      actions={
        <>
          <IconButton
            icon="refresh"
            label={t('visits.photos.retry', { number })}
            onPress={() => retryPhotos([photo])}
          />
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('visits.photos.remove', { number })}
            onPress={() => onRemove?.(photo)}
          />
        </>
      }
    />
  );
}

export const PhotosHeader = memo(function PhotosHeaderContent({
  photoCount,
}: {
  photoCount: number;
}) {
  const { t } = useTranslation();
  return (
    <View style={[layout.stack, styles.header]}>
      <SectionHeader
        title={t('visits.photos.title')}
        detail={photoCount || undefined}
      />
      {photoCount === 0 && (
        <EmptySection
          icon="images-outline"
          message={t('visits.photos.empty')}
        />
      )}
    </View>
  );
});

interface PhotoGridRowProps {
  cells: PhotoCell[];
  onRemove: (photo: QueuedPhoto) => void;
}

export const PhotoGridRow = memo(function PhotoGridRowContent({
  cells,
  onRemove,
}: PhotoGridRowProps) {
  return (
    <View style={styles.gridRow}>
      {Array.from({ length: PHOTO_COLUMN_COUNT }, (_, index) => {
        const cell = cells[index];
        return (
          <View key={cell?.photo.id ?? index} style={styles.gridCell}>
            {cell && <CellTile cell={cell} onRemove={onRemove} />}
          </View>
        );
      })}
    </View>
  );
});

/** The latest photos of one checklist item. */
export function ItemThumbnails({ cells }: { cells: PhotoCell[] }) {
  const hiddenCount = cells.length - MAX_ITEM_THUMBNAIL_COUNT;
  return (
    <>
      {cells.slice(-MAX_ITEM_THUMBNAIL_COUNT).map(cell => (
        <View key={cell.photo.id} style={styles.thumbnail}>
          <CellTile compact cell={cell} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="label" tone="secondary">
          {isolateLtr(`+${hiddenCount}`)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  gridRow: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  gridCell: { flex: 1, aspectRatio: 1 },
  thumbnail: { width: targetSizes.min, height: targetSizes.min },
});
