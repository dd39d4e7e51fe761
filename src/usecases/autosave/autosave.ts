import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';

export const AUTOSAVE_DELAY_MS = 300;

export type SaveStatus = 'saved' | 'saving' | 'failed';

interface AutosaveState {
  status: SaveStatus;
  /** The cause, while `status` is 'failed'. */
  error: unknown;
}

interface Draft {
  text: string;
  write(): Promise<void>;
}

/** Holds typed text until it is stored. It outlives screens, so leaving one loses nothing. */
export interface Autosave {
  state: StoreApi<AutosaveState>;
  /** Replaces the draft of the field `key`, and writes it once typing pauses. */
  setDraft(key: string, draft: Draft): void;
  /** The text of each draft that is not stored yet, by key. */
  getDraftTexts(): Map<string, string>;
  /** Writes every draft now. One that fails is kept; the result says whether all were stored. */
  flushDrafts(): Promise<boolean>;
  /** Records that the field `key` shows text that cannot be stored. Call the result once it no longer does. */
  markInvalid(key: string): () => void;
  hasInvalidText(): boolean;
  /** For drafts whose records have been replaced. */
  discardDrafts(): void;
}

export function createAutosave(): Autosave {
  const state = createStore<AutosaveState>(() => ({
    status: 'saved',
    error: null,
  }));
  const drafts = new Map<string, Draft>();
  const invalidKeys = new Set<string>();
  const flushLock = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function writeDrafts(): Promise<boolean> {
    const errors: unknown[] = [];
    for (const [key, draft] of [...drafts]) {
      try {
        await draft.write();
        // A keystroke during the write has replaced the draft with a newer one.
        if (drafts.get(key) === draft) {
          drafts.delete(key);
        }
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      state.setState({ status: 'failed', error: errors[0] });
    } else if (drafts.size === 0) {
      state.setState({ status: 'saved', error: null });
    }
    return errors.length === 0;
  }

  function flushDrafts(): Promise<boolean> {
    clearTimeout(timer);
    return flushLock.runExclusive(writeDrafts);
  }

  return {
    state,
    flushDrafts,
    setDraft(key, draft) {
      drafts.set(key, draft);
      if (state.getState().status === 'saved') {
        state.setState({ status: 'saving' });
      }
      clearTimeout(timer);
      timer = setTimeout(flushDrafts, AUTOSAVE_DELAY_MS);
    },
    markInvalid(key) {
      invalidKeys.add(key);
      return () => void invalidKeys.delete(key);
    },
    hasInvalidText: () => invalidKeys.size > 0,
    getDraftTexts: () =>
      new Map([...drafts].map(([key, { text }]) => [key, text])),
    discardDrafts() {
      clearTimeout(timer);
      drafts.clear();
      state.setState({ status: 'saved', error: null });
    },
  };
}
