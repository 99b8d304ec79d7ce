import EncryptedStorage from 'react-native-encrypted-storage';

import {tokenStore} from './tokenStore';

jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  removeItem: jest.fn(),
}));

const keychainError = code => Object.assign(new Error('Keychain'), {code});

test('a missing token reads as null', async () => {
  EncryptedStorage.getItem.mockResolvedValue(undefined);

  expect(await tokenStore.read()).toBeNull();
});

test('clearing succeeds when there is no token', async () => {
  EncryptedStorage.removeItem.mockRejectedValue(keychainError('-25300'));

  await expect(tokenStore.clear()).resolves.toBeUndefined();
});

test('clearing fails when the token may still be there', async () => {
  EncryptedStorage.removeItem.mockRejectedValue(keychainError('-25308'));

  await expect(tokenStore.clear()).rejects.toThrow('Keychain');
});
