import {v4 as createUuid} from 'uuid';
import type {BackTranslation, Side} from '../../types/conversation';
import {isTextTooLong} from '../../utils/limits';
import {getOtherSide} from '../../utils/sides';
import {splitIntoChunks} from '../../utils/textChunks';
import {getTextForSide} from '../../utils/turns';
import {
  selectCanType,
  selectDirection,
  selectTurn,
} from '../selectors/conversation';
import {selectInstallId} from '../selectors/entitlement';
import {backTranslationChanged, turnEdited, turnTyped} from '../slices/turns';
import type {AppThunk} from '../store';
import {showNotice} from './notices';
import {deleteRecording} from './recorder';
import {sendTurn} from './sendTurn';

/** Returns the trimmed `text`, or null if it is empty or too long. */
function parseTurnText(text: string): string | null {
  const trimmedText = text.trim();
  return trimmedText === '' || isTextTooLong(text) ? null : trimmedText;
}

/** Returns false if the text is invalid or typing is locked. */
export const submitTypedTurn =
  (input: {side: Side; text: string}): AppThunk<boolean> =>
  (dispatch, getState) => {
    const text = parseTurnText(input.text);
    if (text === null || !selectCanType(getState())) {
      return false;
    }
    const turnId = createUuid();
    dispatch(
      turnTyped({turnId, side: input.side, text, createdAt: Date.now()}),
    );
    dispatch(sendTurn(turnId));
    return true;
  };

/** Returns false if the text is invalid or the turn has no original text. */
export const editTurn =
  (input: {turnId: string; text: string}): AppThunk<boolean> =>
  (dispatch, getState) => {
    const {turnId} = input;
    const text = parseTurnText(input.text);
    const turn = selectTurn(getState(), turnId);
    if (text === null || !turn?.originalText) {
      return false;
    }
    if (text === turn.originalText) {
      dispatch(retryTurn(turnId));
      return true;
    }
    dispatch(deleteRecording(getState().turns.recordings[turnId]));
    dispatch(turnEdited({turnId, text}));
    dispatch(sendTurn(turnId));
    return true;
  };

export const retryTurn =
  (turnId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectTurn(getState(), turnId)?.status === 'failed') {
      await dispatch(sendTurn(turnId));
    }
  };

/** Translates a turn's translation into the speaker's language again. */
export const translateBack =
  (turnId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {api}) => {
    const state = getState();
    const turn = selectTurn(state, turnId);
    if (turn?.status !== 'done') {
      return;
    }
    const setBackTranslation = (backTranslation: BackTranslation) =>
      dispatch(backTranslationChanged({turnId, backTranslation}));
    setBackTranslation({status: 'translating'});

    const results = await Promise.all(
      splitIntoChunks(turn.translatedText).map(text =>
        api.translateText(selectInstallId(state), {
          ...selectDirection(state, getOtherSide(turn.side)),
          text,
          voiceFeatures: null,
          formality: 'auto',
        }),
      ),
    );
    const latestTurn = selectTurn(getState(), turnId);
    if (
      latestTurn?.status === 'done' &&
      latestTurn.translatedText === turn.translatedText
    ) {
      setBackTranslation(
        results.every(result => result.ok)
          ? {
              status: 'done',
              text: results.map(({data}) => data.translatedText).join(' '),
            }
          : {status: 'failed'},
      );
    }
  };

/** Copies the turn's text in the language of `side`. */
export const copyTurn =
  ({turnId, side}: {turnId: string; side: Side}): AppThunk =>
  (dispatch, getState, {device}) => {
    const turn = selectTurn(getState(), turnId);
    if (turn?.originalText) {
      device.copyText(getTextForSide(turn, side));
      dispatch(showNotice(side, 'copied'));
    }
  };
