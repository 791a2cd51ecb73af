import AsyncStorage from '@react-native-async-storage/async-storage';

// Increment when the fields of any draft change. Drafts with another version are discarded.
const DRAFT_FORMAT_VERSION = 1;
const USER_ID_KEY = 'userId';

const getDraftsKey = (userId) => `drafts:${userId}`;

/** The account's non-secret values on this device. The token is in `services.tokenStore`. */
export const accountStorage = {
  readUserId: () => AsyncStorage.getItem(USER_ID_KEY),

  writeUserId: (userId) => AsyncStorage.setItem(USER_ID_KEY, userId),

  /** Resolves to `{}` when the stored value is missing, unreadable or of another version. */
  readDrafts: async (userId) => {
    try {
      const stored = JSON.parse(await AsyncStorage.getItem(getDraftsKey(userId)));
      return stored?.version === DRAFT_FORMAT_VERSION ? stored.drafts : {};
    } catch {
      return {};
    }
  },

  writeDrafts: (userId, drafts) =>
    AsyncStorage.setItem(
      getDraftsKey(userId),
      JSON.stringify({ version: DRAFT_FORMAT_VERSION, drafts }),
    ),

  deleteValues: (userId) => AsyncStorage.multiRemove([USER_ID_KEY, getDraftsKey(userId)]),
};
