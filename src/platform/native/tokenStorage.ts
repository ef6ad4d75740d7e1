import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../PlatformAdapters';

const service = 'com.triplicate.app.session';

export const nativeTokenStorage: TokenStorage = {
  async getToken() {
    // A keystore that lost its key cannot decrypt the token. Signing in again replaces it.
    const credentials = await getGenericPassword({ service }).catch(() => false as const);
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword('session', token, { service, accessible }))) {
      throw new Error(`The keychain did not store the token for service ${service}`);
    }
  },

  async removeToken() {
    await resetGenericPassword({ service });
  },
};
