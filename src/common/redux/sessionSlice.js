import { createSlice } from '@reduxjs/toolkit';

const SIGNED_OUT_STATE = { isRestoring: false, token: null, userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT_STATE, isRestoring: true },
  reducers: {
    sessionStarted: (_state, { payload: { token, userId } }) => ({
      isRestoring: false,
      token,
      userId,
    }),
    sessionEnded: () => SIGNED_OUT_STATE,
  },
  selectors: {
    selectIsRestoring: (session) => session.isRestoring,
    selectToken: (session) => session.token,
    selectUserId: (session) => session.userId,
  },
});

export const { sessionEnded, sessionStarted } = sessionSlice.actions;
export const { selectIsRestoring, selectToken, selectUserId } = sessionSlice.selectors;
