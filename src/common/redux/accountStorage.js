import AsyncStorage from '@react-native-async-storage/async-storage';

const USER_ID_KEY = 'userId';

const getDraftsKey = (userId) => `drafts:${userId}`;

/** The account's non-secret values on this device. The token is in `services.tokenStore`. */
export const accountStorage = {
  readUserId: () => AsyncStorage.getItem(USER_ID_KEY),

  writeUserId: (userId) => AsyncStorage.setItem(USER_ID_KEY, userId),

  /** Resolves to `{}` when the stored value is missing or unreadable. */
  readDrafts: async (userId) => {
    try {
      return JSON.parse(await AsyncStorage.getItem(getDraftsKey(userId))) ?? {};
    } catch {
      return {};
    }
  },

  writeDrafts: (userId, drafts) =>
    AsyncStorage.setItem(getDraftsKey(userId), JSON.stringify(drafts)),

  deleteValues: (userId) => AsyncStorage.multiRemove([USER_ID_KEY, getDraftsKey(userId)]),
};
