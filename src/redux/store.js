import { combineSlices, configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import { accountStorage } from '../common/redux/accountStorage';
import { draftCleared, draftSaved, draftsSlice } from '../common/redux/draftsSlice';
import { selectUserId, sessionSlice } from '../common/redux/sessionSlice';

const persistDrafts = async (_action, { getState }) => {
  const userId = selectUserId(getState());
  if (userId) await accountStorage.writeDrafts(userId, draftsSlice.selectSlice(getState()));
};

/** `dependencies` is `{ services, queryClient, offlineCache }`, the third argument of each thunk. */
export const createStore = (dependencies) => {
  const listener = createListenerMiddleware({
    onError: (error) => dependencies.services.crashReporter.captureError(error),
  });
  listener.startListening({ matcher: isAnyOf(draftSaved, draftCleared), effect: persistDrafts });

  return configureStore({
    reducer: combineSlices(sessionSlice, draftsSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies } }).prepend(listener.middleware),
  });
};
