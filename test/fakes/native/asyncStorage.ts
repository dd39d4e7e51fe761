/** The native half of @react-native-async-storage/async-storage. */
export function createAsyncStorageModule() {
  const values = new Map<string, string>();
  return {
    multiGet(
      keys: string[],
      callback: (errors: null, pairs: unknown[]) => void,
    ) {
      callback(
        null,
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    multiSet(pairs: Array<[string, string]>, callback: (errors: null) => void) {
      pairs.forEach(([key, value]) => values.set(key, value));
      callback(null);
    },
  };
}
