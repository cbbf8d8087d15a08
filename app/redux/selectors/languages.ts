import type {Formality} from '../../types/api';
import type {RootState} from '../store';

export const selectLanguageSupport = (state: RootState, code: string) =>
  state.languages.supportByCode[code];

export const selectSupportsFormality = (state: RootState) =>
  state.languages.supportsFormality;

/** A tone that was chosen earlier has no effect while Settings does not offer it. */
export const selectFormality = (state: RootState): Formality =>
  selectSupportsFormality(state) ? state.settings.tone : 'auto';

const selectPairSupport = (state: RootState) =>
  [state.settings.langA, state.settings.langB].map(code =>
    selectLanguageSupport(state, code),
  );

export const selectCanTranslatePair = (state: RootState) =>
  selectPairSupport(state).every(support => support.canTranslate);

/** False until the server has confirmed recognition and translation for both languages. */
export const selectHasPairEngines = (state: RootState) =>
  state.languages.isLoaded &&
  selectPairSupport(state).every(
    support => support.canTranscribe && support.canTranslate,
  );
