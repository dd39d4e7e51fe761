import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';
import type { ChecklistItem } from '../../domain/entities';

interface Tick {
  /** What the row shows. */
  done: boolean;
  /** What the row returns to if its pending writes fail. */
  storedDone: boolean;
  pendingCount: number;
  /** Set while the item's latest write has failed. */
  failure: { error: unknown; retry(): Promise<void> } | null;
}

interface TypedText {
  text: string;
  isValid: boolean;
}

export interface VisitEditsState {
  /** By item id. */
  ticks: ReadonlyMap<string, Tick>;
  /** By the id of the visit or item that the text belongs to. */
  texts: ReadonlyMap<string, TypedText>;
  newItemLabel: string;
  /** The visit's `updatedAt` after the latest stored edit. */
  editedAt: string | null;
}

/**
 * What the user has ticked and typed since Visit Detail opened. The screen shows
 * it over the rows that it has read, so a slow read or a remounted row cannot
 * bring an older value back, and an edit needs no reload.
 */
export interface VisitEdits {
  state: StoreApi<VisitEditsState>;
  setText(recordId: string, typedText: TypedText): void;
  /** Shows `done` at once and calls `write`, which stores it. A failed write is reverted and kept for a retry. */
  writeTick(
    item: Pick<ChecklistItem, 'id' | 'done'>,
    done: boolean,
    write: () => Promise<void>,
  ): Promise<void>;
  retryTicks(): Promise<void>;
}

export function isItemDone(
  { ticks }: VisitEditsState,
  item: Pick<ChecklistItem, 'id' | 'done'>,
): boolean {
  return ticks.get(item.id)?.done ?? item.done;
}

export function listTickFailures({ ticks }: VisitEditsState) {
  return [...ticks.values()].flatMap(tick => tick.failure ?? []);
}

/** `draftTexts` holds the text that an earlier screen could not store. */
export function createVisitEdits(
  draftTexts: ReadonlyMap<string, string>,
): VisitEdits {
  const state = createStore<VisitEditsState>(() => ({
    ticks: new Map(),
    texts: new Map(
      [...draftTexts].map(([recordId, text]) => [
        recordId,
        { text, isValid: true },
      ]),
    ),
    newItemLabel: '',
    editedAt: null,
  }));

  // Writes settle in the order in which they started, because the database has one queue.
  const writeTick: VisitEdits['writeTick'] = async (item, done, write) => {
    function updateTick(update: (tick: Tick) => Tick) {
      state.setState(({ ticks }) => {
        const tick = ticks.get(item.id) ?? {
          done: item.done,
          storedDone: item.done,
          pendingCount: 0,
          failure: null,
        };
        return { ticks: new Map(ticks).set(item.id, update(tick)) };
      });
    }

    updateTick(tick => ({
      ...tick,
      done,
      pendingCount: tick.pendingCount + 1,
      failure: null,
    }));
    try {
      await write();
      updateTick(tick => ({
        ...tick,
        storedDone: done,
        pendingCount: tick.pendingCount - 1,
      }));
    } catch (error) {
      const failure = { error, retry: () => writeTick(item, done, write) };
      updateTick(tick =>
        tick.pendingCount > 1
          ? { ...tick, pendingCount: tick.pendingCount - 1 }
          : { ...tick, done: tick.storedDone, pendingCount: 0, failure },
      );
    }
  };

  return {
    state,
    writeTick,
    setText(recordId, typedText) {
      state.setState(({ texts }) => ({
        texts: new Map(texts).set(recordId, typedText),
      }));
    },
    async retryTicks() {
      await Promise.all(
        listTickFailures(state.getState()).map(({ retry }) => retry()),
      );
    },
  };
}
