import AsyncStorage from '@react-native-async-storage/async-storage';

// multiGet's time grows with the square of its keys, so a long history is read a page at a time.
const KEYS_A_READ = 200;

export const keyValue = {
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const pairs = [];
    for (let at = 0; at < keys.length; at += KEYS_A_READ)
      pairs.push(...(await AsyncStorage.multiGet(keys.slice(at, at + KEYS_A_READ))));
    return pairs.map(([, value]) => value);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
