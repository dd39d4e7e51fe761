import type { FlagName, FlagStore } from '../../src/services/flagStore';

export function createFakeFlagStore() {
  const flags = new Set<FlagName>();
  return {
    flags,
    hasFlag: async (name: FlagName) => flags.has(name),
    setFlag: async (name: FlagName) => void flags.add(name),
  } satisfies FlagStore & { flags: Set<FlagName> };
}
