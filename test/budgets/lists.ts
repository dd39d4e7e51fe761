import { act, screen } from '@testing-library/react-native';
import { FlatList, Image } from 'react-native';
import { createRandom } from '../../dev/data/random';
import { waitUntilIdle } from './screenQueries';

/** A copy of `records` in which `visit` has `itemCount` checklist items and `photoCount` photos. */
export function growVisit(records, visit, { itemCount, photoCount }) {
  const random = createRandom(itemCount + photoCount);
  function growTable(rows, rowCount, getFields) {
    const visitRows = rows.filter(row => row.visitId === visit.id);
    const addedRows = Array.from(
      { length: rowCount - visitRows.length },
      (_row, index) => ({
        ...visitRows.at(-1),
        id: random.createId(),
        ...getFields(visitRows.length + index),
      }),
    );
    return [...rows, ...addedRows];
  }
  return {
    ...records,
    checklistItems: growTable(records.checklistItems, itemCount, index => ({
      label: `Check point ${index + 1}`,
      sortOrder: index,
      issueId: null,
    })),
    photos: growTable(records.photos, photoCount, () => ({
      originalPath: `photos/${random.createId()}.jpg`,
    })),
  };
}

function getTopmostList() {
  return screen.UNSAFE_getAllByType(FlatList).at(-1);
}

/** Loads further pages of the topmost screen's list, when it is paged. */
export async function loadPages(device, pageCount) {
  for (let index = 0; index < pageCount; index++) {
    await act(async () => getTopmostList().props.onEndReached?.());
    await waitUntilIdle(device);
  }
}

/** The rows that the topmost screen's list holds, and how many of them are mounted. */
export function countListRows() {
  const list = getTopmostList();
  const cells = list.findAll(element => element.type.name === 'CellRenderer');
  return { loadedCount: list.props.data.length, mountedCount: cells.length };
}

/** The mounted photos, split by whether they decode a thumbnail or the stored file. */
export function listShownPhotos(device) {
  const uris = screen
    .UNSAFE_queryAllByType(Image)
    .map(image => image.props.source.uri)
    .filter(uri => uri?.endsWith('.jpg'));
  const isThumbnail = uri =>
    uri.includes(device.services.fileStore.cacheDirectory);
  return {
    thumbnailUris: uris.filter(isThumbnail),
    storedUris: uris.filter(uri => !isThumbnail(uri)),
  };
}
