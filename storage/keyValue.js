import AsyncStorage from '@react-native-async-storage/async-storage';
import { batchesWithin } from '../utils/lists';

// multiGet's time grows with the square of its keys, so a long history is read a page at a time.
const KEYS_A_READ = 200;

export const keyValue = {
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const pairs = [];
    for (const page of batchesWithin(keys, KEYS_A_READ, () => 1))
      pairs.push(...(await AsyncStorage.multiGet(page)));
    return pairs.map(([, value]) => value);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
