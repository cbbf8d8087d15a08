import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Schemas} from '../../types/api';
import type {LanguageSupport} from '../../types/language';
import {LANGUAGES} from '../../utils/languages';

interface LanguagesState {
  /** False until the server answers; every language is assumed to work until then. */
  isLoaded: boolean;
  supportByCode: Record<string, LanguageSupport>;
  supportsFormality: boolean;
}

const initialState: LanguagesState = {
  isLoaded: false,
  supportByCode: Object.fromEntries(
    LANGUAGES.map(({code, ttsSupported}) => [
      code,
      {
        canTranscribe: true,
        canTranslate: true,
        canSpeak: ttsSupported,
        isExperimental: false,
      },
    ]),
  ),
  supportsFormality: false,
};

export const languagesSlice = createSlice({
  name: 'languages',
  initialState,
  reducers: {
    languageSupportReceived(
      state,
      {payload}: PayloadAction<Schemas['LanguagesResponse']>,
    ) {
      state.isLoaded = true;
      state.supportsFormality = payload.supportsFormality;
      for (const {code, ...support} of payload.languages) {
        // An unchanged entry keeps its reference, so polling renders nothing.
        if (!shallowEqual(state.supportByCode[code], support)) {
          state.supportByCode[code] = support;
        }
      }
    },
  },
});

export const {languageSupportReceived} = languagesSlice.actions;
