import EncryptedStorage from 'react-native-encrypted-storage';
import {isMatching} from 'ts-pattern';

import type {TokenStore} from '@/services/services';

/** AppDelegate.swift names it too, to keep it from moving with a backup. */
const TOKEN_KEY = 'sessionToken';

/** The iOS Keychain's errSecItemNotFound. */
const isNotFound = isMatching({code: '-25300'});

export const tokenStore: TokenStore = {
  // A missing item is undefined on iOS.
  read: async () => (await EncryptedStorage.getItem(TOKEN_KEY)) ?? null,
  write: token => EncryptedStorage.setItem(TOKEN_KEY, token),
  clear: () =>
    EncryptedStorage.removeItem(TOKEN_KEY).catch((error: unknown) => {
      if (!isNotFound(error)) throw error;
    }),
};
