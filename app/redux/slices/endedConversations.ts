import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Session} from '../../types/conversation';
import {requestSettled} from './session';
import {createDoneTurn, removeUnsettledRequest, type TurnsState} from './turns';

export interface Conversation {
  session: Session;
  turns: TurnsState;
}

/**
 * The conversations that ended with history on and requests in flight, by
 * session id. The server bills those requests, so their results are saved.
 */
const initialState: Partial<Record<string, Conversation>> = {};

export const endedConversationsSlice = createSlice({
  name: 'endedConversations',
  initialState,
  reducers: {
    conversationRetained(state, {payload}: PayloadAction<Conversation>) {
      state[payload.session.id] = payload;
    },
    conversationsReleased(state, {payload}: PayloadAction<string[]>) {
      payload.forEach(sessionId => delete state[sessionId]);
    },
  },
  extraReducers: builder =>
    builder.addCase(requestSettled, (state, {payload}) => {
      const {sessionId, turnId, requestId, result} = payload;
      const conversation = state[sessionId];
      if (!conversation) {
        return;
      }
      const {session, turns} = conversation;
      const turn = turns.byId[turnId];
      removeUnsettledRequest(turns, requestId);
      session.secondsBilled += result?.billedSeconds ?? 0;
      if (turn && result && turns.requestIds[turnId] === requestId) {
        turns.byId[turnId] = createDoneTurn(turn, result);
      }
    }),
});

export const {conversationRetained, conversationsReleased} =
  endedConversationsSlice.actions;
