import {createMMKV} from 'react-native-mmkv';

import type {DeviceStorage} from '@/services/services';

export function createStorage(): DeviceStorage {
  const mmkv = createMMKV();
  return {
    read: key => mmkv.getString(key),
    write: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
  };
}
