import { v4 as createUuid } from 'uuid';
import { getCyclicItem } from './seedSet';

const MODULUS = 2_147_483_647;

export interface Random {
  /** From 0 up to, but excluding, `limit`. */
  getInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createId(): string;
}

/** The Park-Miller generator. `seed` is a non-negative integer. */
export function createRandom(seed: number): Random {
  let state = (seed % (MODULUS - 1)) + 1;

  function getInteger(limit: number): number {
    state = (state * 48_271) % MODULUS;
    return Math.floor((state / MODULUS) * limit);
  }

  return {
    getInteger,
    pickItem: items => getCyclicItem(items, getInteger(items.length)),
    createId: () =>
      createUuid({ random: new Uint8Array(16).map(() => getInteger(256)) }),
  };
}
