import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { nativeTokenStorage as storage } from '../../../src/platform/native/tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('returns the stored token', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({ username: 'session', password: 'token-1' });

  expect(await storage.getToken()).toBe('token-1');
});

test('returns null when the keychain is empty', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await storage.getToken()).toBeNull();
});

test('returns null when the token cannot be decrypted', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('E_CRYPTO_FAILED'));

  expect(await storage.getToken()).toBeNull();
});

test('keeps the token out of backups', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({ service: 'session' });

  await storage.setToken('token-1');

  expect(jest.mocked(setGenericPassword).mock.lastCall[2].accessible).toMatch(/ThisDeviceOnly$/);
});

test('rejects when the keychain does not store the token', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(storage.setToken('token-1')).rejects.toThrow('did not store the token');
});
