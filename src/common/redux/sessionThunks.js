import { meKeys } from '../../api/queryKeys';
import { accountStorage } from './accountStorage';
import { selectUserId, sessionEnded, sessionStarted } from './sessionSlice';

/** Loads the stored session with its cache and drafts, without a network request. */
export const restoreSession =
  () =>
  async (dispatch, _getState, { services, offlineCache }) => {
    try {
      const token = await services.tokenStore.getToken();
      const userId = await accountStorage.readUserId();

      // The iOS keychain outlives an uninstall, so a token without `userId` is not a session.
      if (token && userId) {
        await offlineCache.open(userId);
        const drafts = await accountStorage.readDrafts(userId);
        dispatch(sessionStarted({ token, userId, drafts }));
        return;
      }
    } catch (error) {
      services.crashReporter.captureError(error);
    }
    dispatch(sessionEnded());
  };

export const startSession =
  ({ token, user }) =>
  async (dispatch, _getState, { services, offlineCache, queryClient }) => {
    await services.tokenStore.setToken(token);
    await accountStorage.writeUserId(user.id);
    await offlineCache.open(user.id);
    queryClient.setQueryData(meKeys.all, user);

    // Drafts remain when the previous token became unreadable without a sign-out.
    const drafts = await accountStorage.readDrafts(user.id);
    dispatch(sessionStarted({ token, userId: user.id, drafts }));
  };

/** Removes the account from this device. A step that fails does not prevent the others. */
export const endSession =
  () =>
  async (dispatch, getState, { services, offlineCache }) => {
    const userId = selectUserId(getState());
    if (!userId) return;

    dispatch(sessionEnded());
    const deletions = [
      services.tokenStore.deleteToken(),
      accountStorage.deleteValues(userId),
      offlineCache.clear(),
      services.fileCache.deleteFiles(),
      services.pushGateway.unregister(),
    ];
    await Promise.all(
      deletions.map((deletion) => deletion.catch(services.crashReporter.captureError)),
    );
  };
