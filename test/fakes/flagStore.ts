import type { FlagName, FlagStore } from '../../src/services/flagStore';

export function createFakeFlagStore() {
  const flags = new Set<FlagName>();
  return {
    flags,
    hasFlag: async (name: FlagName) => flags.has(name),
    async setFlag(name: FlagName) {
      flags.add(name);
    },
  } satisfies FlagStore & { flags: Set<FlagName> };
}
