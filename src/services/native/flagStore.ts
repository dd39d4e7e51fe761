import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FlagStore } from '../flagStore';

export function createNativeFlagStore(): FlagStore {
  return {
    hasFlag: async name => (await AsyncStorage.getItem(name)) !== null,
    setFlag: name => AsyncStorage.setItem(name, 'true'),
  };
}
