import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice';

/** The entry that `useFlag` stores. It holds nothing that the user typed. */
export const FLAGS_DRAFT_NAME = 'flags';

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
    selectHasDrafts: (drafts) => Object.keys(drafts).some((name) => name !== FLAGS_DRAFT_NAME),
  },
});

export const { draftCleared, draftSaved } = draftsSlice.actions;
export const { selectDraft, selectHasDrafts } = draftsSlice.selectors;
