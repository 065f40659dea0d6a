import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AccountPlatform } from '@/lib/account/accountPlatform';
import { writeFailure } from '@/lib/storage/writeFailure';

import { resetSyncState, removeBandData } from './bandData';
import { loadServerApi } from './supabase';

export const accountPlatform: AccountPlatform = {
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    setItem: (key, value) =>
      AsyncStorage.setItem(key, value).catch((error: unknown) =>
        Promise.reject(writeFailure(error)),
      ),
  },
  loadServerApi,
  resetSyncState,
  removeBandData,
};
