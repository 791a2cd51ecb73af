import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftSaved: (drafts, { payload: { name, values } }) => {
      drafts[name] ??= {};
      Object.assign(drafts[name], values);
    },
    draftCleared: (drafts, { payload: { name } }) => {
      delete drafts[name];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (_drafts, { payload }) => payload.drafts);
    builder.addCase(sessionEnded, () => ({}));
  },
  selectors: {
    selectDraft: (drafts, name) => drafts[name] ?? null,
  },
});

export const { draftCleared, draftSaved } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
