const STORAGE_KEY = 'fantail.sessionToken';

export class FakeTokenStore {
  getToken = async () => localStorage.getItem(STORAGE_KEY);

  setToken = async (token) => localStorage.setItem(STORAGE_KEY, token);

  deleteToken = async () => localStorage.removeItem(STORAGE_KEY);
}
