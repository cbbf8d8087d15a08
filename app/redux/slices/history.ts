import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {ConversationSummary} from '../../types/history';

function sortNewestFirst(summaries: ConversationSummary[]) {
  return [...summaries].sort(
    (first, second) => second.startedAt - first.startedAt,
  );
}

export const historySlice = createSlice({
  name: 'history',
  initialState: [] as ConversationSummary[],
  reducers: {
    historyLoaded: (_state, {payload}: PayloadAction<ConversationSummary[]>) =>
      sortNewestFirst(payload),
    conversationSaved(state, {payload}: PayloadAction<ConversationSummary>) {
      // This runs after every turn; `original` avoids a proxy for each summary.
      const summaries = original(state) ?? [];
      return sortNewestFirst([
        payload,
        ...summaries.filter(({id}) => id !== payload.id),
      ]);
    },
    conversationsDeleted(state, {payload}: PayloadAction<string[]>) {
      const deletedIds = new Set(payload);
      return state.filter(({id}) => !deletedIds.has(id));
    },
  },
});

export const {conversationSaved, conversationsDeleted, historyLoaded} =
  historySlice.actions;
