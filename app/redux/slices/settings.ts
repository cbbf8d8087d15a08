import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Side} from '../../types/conversation';
import type {Settings} from '../../types/settings';
import {DEFAULT_SETTINGS} from '../../utils/defaultSettings';
import {getOtherSide, getSideLanguageCode} from '../../utils/sides';

const MAX_RECENT_LANGUAGES = 5;

function swapPair(settings: Settings): void {
  [settings.langA, settings.langB] = [settings.langB, settings.langA];
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
    languageChosen(
      state,
      {payload: {side, code}}: PayloadAction<{side: Side; code: string}>,
    ) {
      if (code === getSideLanguageCode(state, getOtherSide(side))) {
        swapPair(state);
      } else {
        state[`lang${side}`] = code;
      }
      state.recentLanguages = [
        ...new Set([code, ...state.recentLanguages]),
      ].slice(0, MAX_RECENT_LANGUAGES);
    },
    languagesSwapped: swapPair,
  },
});

export const {languageChosen, languagesSwapped, settingsChanged} =
  settingsSlice.actions;
