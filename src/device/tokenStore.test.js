import { tokenStore } from './tokenStore';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

describe('tokenStore', () => {
  beforeEach(() => mockKeychain.clear());

  it('returns the stored token', async () => {
    await tokenStore.setToken('token-1');

    expect(await tokenStore.getToken()).toBe('token-1');
  });

  it('returns null after the token is deleted', async () => {
    await tokenStore.setToken('token-1');

    await tokenStore.deleteToken();

    expect(await tokenStore.getToken()).toBeNull();
  });

  it('binds the token to this device', async () => {
    await tokenStore.setToken('token-1');

    expect([...mockKeychain.values()]).toMatchObject([{ keychainAccessible: 'thisDeviceOnly' }]);
  });
});
