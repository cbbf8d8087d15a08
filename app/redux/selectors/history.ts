import type {RootState} from '../store';

export const selectHistorySummaries = (state: RootState) => state.history;

export const selectHistorySummary = (state: RootState, sessionId: string) =>
  state.history.find(({id}) => id === sessionId);
