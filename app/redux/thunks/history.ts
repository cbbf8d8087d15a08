import {TURNS_PER_PAGE} from '../../services/persistence';
import type {Transcript} from '../../types/history';
import type {SaveResult} from '../../types/settings';
import {findExpiredSummaries} from '../../utils/retention';
import {summarizeConversation, toSavedTurns} from '../../utils/turns';
import {selectOpenSession} from '../selectors/conversation';
import {selectHistorySummary} from '../selectors/history';
import {
  conversationRetained,
  conversationsReleased,
  type Conversation,
} from '../slices/endedConversations';
import {
  conversationSaved,
  conversationsDeleted,
  historyLoaded,
} from '../slices/history';
import {finalSaveFailed} from '../slices/session';
import type {AppThunk} from '../store';
import {showNotice} from './notices';

type SaveThunk = AppThunk<Promise<SaveResult>>;

export const loadHistory =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {persistence}) => {
    dispatch(historyLoaded(await persistence.readSummaries()));
  };

export const loadTranscript =
  (sessionId: string): AppThunk<Promise<Transcript>> =>
  async (_dispatch, getState, {persistence}) => {
    const turns = await persistence.readTurns(sessionId);
    const summary = selectHistorySummary(getState(), sessionId);
    return {turns, isComplete: turns.length >= (summary?.turnCount ?? 0)};
  };

/** With history on, saves the summary of `conversation` and its pages at `pageIndexes`. */
const savePages =
  (conversation: Conversation, pageIndexes: number[]): SaveThunk =>
  async (dispatch, getState, {persistence}) => {
    if (!getState().settings.historyEnabled) {
      return 'saved';
    }
    const {sequence, byId} = conversation.turns;
    const getSavedTurns = (ids: string[]) =>
      toSavedTurns(ids.map(id => byId[id]));
    const turns = getSavedTurns(sequence);
    if (turns.length === 0) {
      return 'saved';
    }

    const summary = summarizeConversation(
      conversation.session,
      turns,
      Date.now(),
    );
    const pages = pageIndexes.map(index => ({
      index,
      turns: getSavedTurns(
        sequence.slice(index * TURNS_PER_PAGE, (index + 1) * TURNS_PER_PAGE),
      ),
    }));
    const result = await persistence.writeConversation(summary, pages);
    if (result === 'saved') {
      dispatch(conversationSaved(summary));
    }
    return result;
  };

export const saveTurn =
  (turnId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const session = selectOpenSession(getState());
    if (!session) {
      return;
    }
    const {turns} = getState();
    const pageIndex = Math.floor(
      turns.sequence.lastIndexOf(turnId) / TURNS_PER_PAGE,
    );
    const result = await dispatch(savePages({session, turns}, [pageIndex]));
    if (result === 'saveFailed') {
      dispatch(showNotice('A', 'saveFailed'));
    }
  };

/** Saving every page includes unfinished turns and repairs failed saves. */
const saveAllPages =
  (conversation: Conversation): AppThunk<Promise<void>> =>
  async dispatch => {
    const {session, turns} = conversation;
    const length = Math.ceil(turns.sequence.length / TURNS_PER_PAGE);
    const pageIndexes = Array.from({length}, (_, index) => index);
    const result = await dispatch(savePages(conversation, pageIndexes));
    if (result === 'saveFailed') {
      dispatch(finalSaveFailed({sessionId: session.id}));
    }
  };

/** Saves `conversation`, and retains it for `saveLateResult` if it has requests in flight. */
export const saveEndedConversation =
  (conversation: Conversation): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    if (
      getState().settings.historyEnabled &&
      conversation.turns.unsettledRequestIds.length > 0
    ) {
      dispatch(conversationRetained(conversation));
    }
    return dispatch(saveAllPages(conversation));
  };

/** Saves the conversation `sessionId` again, if it was retained at End. */
export const saveLateResult =
  (sessionId: string): AppThunk =>
  (dispatch, getState) => {
    const conversation = getState().endedConversations[sessionId];
    if (!conversation) {
      return;
    }
    if (conversation.turns.unsettledRequestIds.length === 0) {
      dispatch(conversationsReleased([sessionId]));
    }
    dispatch(saveAllPages(conversation));
  };

const deleteConversations =
  (sessionIds: string[]): SaveThunk =>
  async (dispatch, _getState, {persistence}) => {
    // A late result would otherwise save a deleted conversation again.
    dispatch(conversationsReleased(sessionIds));
    const result = await persistence.deleteConversations(sessionIds);
    if (result === 'saved') {
      dispatch(conversationsDeleted(sessionIds));
    }
    return result;
  };

export const deleteConversation = (sessionId: string) =>
  deleteConversations([sessionId]);

export const deleteAllConversations =
  (): SaveThunk =>
  async (dispatch, getState, {persistence}) => {
    dispatch(conversationsReleased(Object.keys(getState().endedConversations)));
    const result = await persistence.deleteAllConversations();
    if (result === 'saved') {
      dispatch(conversationsDeleted(getState().history.map(({id}) => id)));
    }
    return result;
  };

export const deleteExpiredConversations =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const state = getState();
    const {history, settings} = state;
    const expiredIds = findExpiredSummaries(
      history,
      settings.retentionDays,
      Date.now(),
    )
      .map(({id}) => id)
      .filter(id => id !== selectOpenSession(state)?.id);
    if (expiredIds.length > 0) {
      await dispatch(deleteConversations(expiredIds));
    }
  };
