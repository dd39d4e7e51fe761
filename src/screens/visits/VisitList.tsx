import type { ReactElement } from 'react';
import { useCallback, useMemo, useRef } from 'react';
import type { ListRenderItem, ScrollViewProps } from 'react-native';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AddItemRow } from '../../components/checklist/AddItemRow';
import { RemoveQueuedPhotoDialog } from '../../components/media/RemoveQueuedPhotoDialog';
import type { VisitDetail } from '../../domain/summaries';
import { useAddItemRow } from '../../hooks/useAddItemRow';
import { useConfirmation } from '../../hooks/useConfirmation';
import {
  useQueuedPhotos,
  useRemoveQueuedPhoto,
} from '../../hooks/useVisitPhotos';
import { spacing, targetSizes } from '../../theme/tokens';
import type { AddPhotos } from './useAddPhotos';
import { useItemFailureSnackbar } from './useItemFailureSnackbar';
import { VisitChecklistRow } from './VisitChecklistRow';
import { VisitOverview } from './VisitOverview';
import { PhotoGridRow, PhotosHeader } from './VisitPhotoRows';
import type { VisitRow } from './visitRows';
import { buildVisitRows } from './visitRows';

/** A usual visit renders whole in the first pass, so its attendees do not jump. */
const INITIAL_ROW_COUNT = 20;
/** In screen heights. It bounds the thumbnails held in memory. */
const WINDOW_SIZE = 7;

/** The offset leaves room for a field's error above the keyboard. */
function renderScrollView(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView {...props} bottomOffset={targetSizes.large} />
  );
}

interface NewItemRowProps {
  visitId: string;
  isChecklistEmpty: boolean;
  onAdded: () => void;
}

function NewItemRow({ visitId, isChecklistEmpty, onAdded }: NewItemRowProps) {
  const { showFailureIfUnfocused } = useItemFailureSnackbar();
  const { submitLabel, ...field } = useAddItemRow(
    visitId,
    showFailureIfUnfocused,
  );

  async function addItem() {
    if (await submitLabel()) {
      onAdded();
    }
  }

  return (
    <AddItemRow
      {...field}
      isChecklistEmpty={isChecklistEmpty}
      onSubmit={addItem}
    />
  );
}

interface VisitListProps {
  detail: VisitDetail;
  /** Scrolls in below the photos. */
  footer: ReactElement;
  addPhotos: AddPhotos;
}

export function VisitList({
  detail: { visit, entries, photos },
  footer,
  addPhotos,
}: VisitListProps) {
  const listRef = useRef<FlatList<VisitRow>>(null);
  const scrollOffset = useRef(0);
  const { openDialog: confirmRemoval, dialog: removalDialog } = useConfirmation(
    useRemoveQueuedPhoto(),
  );
  const queuedPhotos = useQueuedPhotos(visit.id);
  const rows = useMemo(
    () => buildVisitRows(entries, photos, queuedPhotos),
    [entries, photos, queuedPhotos],
  );

  // A new item pushes the field down by one row, which could put it behind the keyboard.
  const scrollByOneRow = useCallback(
    () =>
      listRef.current?.scrollToOffset({
        offset: scrollOffset.current + targetSizes.large,
      }),
    [],
  );

  const renderRow = useCallback<ListRenderItem<VisitRow>>(
    ({ item: row }) => {
      switch (row.kind) {
        case 'item':
          return (
            <VisitChecklistRow
              entry={row.entry}
              visitNumber={visit.number}
              isFirst={row.isFirst}
              cells={row.cells}
              addPhotos={addPhotos}
            />
          );
        case 'newItem':
          return (
            <NewItemRow
              visitId={visit.id}
              isChecklistEmpty={row.isChecklistEmpty}
              onAdded={scrollByOneRow}
            />
          );
        case 'photosHeader':
          return <PhotosHeader photoCount={row.photoCount} />;
        case 'photos':
          return <PhotoGridRow cells={row.cells} onRemove={confirmRemoval} />;
      }
    },
    [visit.id, visit.number, addPhotos, confirmRemoval, scrollByOneRow],
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        renderScrollComponent={renderScrollView}
        ListHeaderComponent={<VisitOverview visit={visit} entries={entries} />}
        ListFooterComponent={footer}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        // Android would detach a focused field that scrolls out of view, and close the keyboard.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onScroll={event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
        contentContainerStyle={styles.content}
      />
      <RemoveQueuedPhotoDialog {...removalDialog} />
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
