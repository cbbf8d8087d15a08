import {TURNS_PER_PAGE} from '../../services/persistence';
import type {Transcript} from '../../types/history';
import type {SaveResult} from '../../types/settings';
import {findExpiredSummaries} from '../../utils/retention';
import {summarizeConversation, toSavedTurns} from '../../utils/turns';
import {selectOpenSession} from '../selectors/conversation';
import {selectHistorySummary} from '../selectors/history';
import {
  conversationSaved,
  conversationsDeleted,
  historyLoaded,
} from '../slices/history';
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

/** With history on, saves the open session's summary and the pages at `pageIndexes`. */
const savePages =
  (pageIndexes: number[]): SaveThunk =>
  async (dispatch, getState, {persistence}) => {
    const state = getState();
    const session = selectOpenSession(state);
    if (!session || !state.settings.historyEnabled) {
      return 'saved';
    }
    const {sequence, byId} = state.turns;
    const getSavedTurns = (ids: string[]) =>
      toSavedTurns(ids.map(id => byId[id]));
    const turns = getSavedTurns(sequence);
    if (turns.length === 0) {
      return 'saved';
    }

    const summary = summarizeConversation(session, turns, Date.now());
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
    const turnIndex = getState().turns.sequence.lastIndexOf(turnId);
    const pageIndex = Math.floor(turnIndex / TURNS_PER_PAGE);
    if ((await dispatch(savePages([pageIndex]))) === 'saveFailed') {
      dispatch(showNotice('A', 'saveFailed'));
    }
  };

/** Saves every page, which includes unfinished turns and repairs failed saves. */
export const saveConversation = (): SaveThunk => (dispatch, getState) => {
  const length = Math.ceil(getState().turns.sequence.length / TURNS_PER_PAGE);
  return dispatch(savePages(Array.from({length}, (_, index) => index)));
};

const deleteConversations =
  (sessionIds: string[]): SaveThunk =>
  async (dispatch, _getState, {persistence}) => {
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
