import type { RecordSet } from '../../src/domain/entities';
import type { Picture } from './pictures/svg';

export interface SeedSet {
  records: RecordSet;
  /** The picture at each media path of `records`. */
  pictures: Map<string, Picture>;
  /** Pixels per picture unit, which the photo rows' sizes reflect. */
  pictureScale: number;
}

export function createEmptyRecordSet(): RecordSet {
  return {
    projects: [],
    visitTypes: [],
    visitTypeItems: [],
    visits: [],
    checklistItems: [],
    photos: [],
    people: [],
    projectPeople: [],
    attendances: [],
    settings: {
      staleDays: 14,
      notificationsOn: true,
      lastStaleCheckAt: null,
      notifiedProjectIds: [],
      authorName: null,
      authorCompany: null,
      lastBackupAt: null,
    },
  };
}

/** `index` wraps around the end of `items`. */
export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error(`items has no element for index ${index}`);
  }
  return item;
}
