import vendorMock from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { Platform } from 'react-native';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

export default {
  ...vendorMock,
  /** Android writes a row of any size, and then fails every read that includes it. */
  async multiGet(keys) {
    const pairs = await vendorMock.multiGet(keys);
    if (Platform.OS === 'android' && pairs.some(([, value]) => value?.length > ANDROID_ROW_BYTES))
      throw new Error('Row too big to fit into CursorWindow');
    return pairs;
  },
};
