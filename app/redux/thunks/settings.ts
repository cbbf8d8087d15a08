import type {UnknownAction} from '@reduxjs/toolkit';
import type {Side} from '../../types/conversation';
import type {
  InputMode,
  RetentionDays,
  SaveResult,
  Tone,
} from '../../types/settings';
import {createDefaultSettings} from '../../utils/defaultSettings';
import {
  languageChosen,
  languagesSwapped,
  settingsChanged,
} from '../slices/settings';
import type {AppThunk} from '../store';
import {deleteAllConversations, deleteExpiredConversations} from './history';
import {warmUpLanguages} from './languages';
import {requestMicrophonePermission} from './permission';

type SaveThunk = AppThunk<Promise<SaveResult>>;

const LONGEST_RETENTION_DAYS = 30;

export const loadSettings =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {device, persistence}) => {
    const result = await persistence.readSettings();
    if (result.status === 'found') {
      dispatch(settingsChanged(result.value));
      return;
    }
    dispatch(settingsChanged(createDefaultSettings(device.getLanguageTags())));
    if (result.status === 'unreadable') {
      // The default could delete conversations that the owner chose to keep.
      dispatch(settingsChanged({retentionDays: LONGEST_RETENTION_DAYS}));
    }
  };

/** A change that cannot be saved still applies until the app is closed. */
const applyAndSave =
  (action: UnknownAction): SaveThunk =>
  (dispatch, getState, {persistence}) => {
    dispatch(action);
    return persistence.writeSettings(getState().settings);
  };

export const completeOnboarding = (): SaveThunk => async dispatch => {
  await dispatch(requestMicrophonePermission());
  return dispatch(applyAndSave(settingsChanged({onboarded: true})));
};

/** Choosing the other side's language swaps the pair. */
export const chooseLanguage =
  (choice: {side: Side; code: string}): SaveThunk =>
  dispatch => {
    const saving = dispatch(applyAndSave(languageChosen(choice)));
    dispatch(warmUpLanguages());
    return saving;
  };

export const swapLanguages = () => applyAndSave(languagesSwapped());

export const setInputMode = (defaultInputMode: InputMode) =>
  applyAndSave(settingsChanged({defaultInputMode}));

export const setTone = (tone: Tone) => applyAndSave(settingsChanged({tone}));

export const setRetentionDays =
  (retentionDays: RetentionDays): SaveThunk =>
  async dispatch => {
    const result = await dispatch(
      applyAndSave(settingsChanged({retentionDays})),
    );
    await dispatch(deleteExpiredConversations());
    return result;
  };

export const enableHistory = () =>
  applyAndSave(settingsChanged({historyEnabled: true}));

export const disableHistory =
  ({shouldDeleteHistory}: {shouldDeleteHistory: boolean}): SaveThunk =>
  async dispatch => {
    // Deletion is first in the storage queue, because it frees space in a full store.
    const results = await Promise.all([
      shouldDeleteHistory && dispatch(deleteAllConversations()),
      dispatch(applyAndSave(settingsChanged({historyEnabled: false}))),
    ]);
    return results.includes('saveFailed') ? 'saveFailed' : 'saved';
  };
