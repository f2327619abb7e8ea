// The two stored records. The library's default store is used because it is the
// one that iOS leaves out of backups.
import type { RecordStorage } from '@forefeel/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage: RecordStorage = {
  read: key => AsyncStorage.getItem(key),
  write: (key, json) => AsyncStorage.setItem(key, json),
};
