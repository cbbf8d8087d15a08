import {nanoid} from '@reduxjs/toolkit';
import type {DoneTurn, Side} from '../../types/conversation';
import {splitIntoChunks} from '../../utils/textChunks';
import {
  selectActiveRecording,
  selectDirection,
  selectPlayback,
  selectSession,
  selectTurn,
} from '../selectors/conversation';
import {selectInstallId} from '../selectors/entitlement';
import {selectLanguageSupport} from '../selectors/languages';
import {selectNextQueuedSpeech} from '../selectors/playback';
import {selectConsentedProfile} from '../selectors/voice';
import {
  playbackFinished,
  playbackSkipped,
  playbackStarted,
  playbackStopped,
  replayRequested,
  type Playback,
} from '../slices/playback';
import type {AppThunk, RootState} from '../store';
import {showNotice} from './notices';

const isCurrent = (state: RootState, {playbackId}: Playback) =>
  selectPlayback(state)?.playbackId === playbackId;

/** Resolves with false if `url` could not be played. */
const playUrl =
  (playback: Playback, url: string): AppThunk<Promise<boolean>> =>
  async (_dispatch, getState, {player}) => {
    if (!isCurrent(getState(), playback)) {
      return true;
    }
    const {speed} = getState().sides[playback.listener];
    return player.play(url, speed).then(
      () => true,
      () => false,
    );
  };

/** Plays `text` with the voice to which its speaker consents now. */
const playSpeech =
  (playback: Playback, text: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {api}) => {
    const state = getState();
    const {audio, speaker} = playback;
    const profile = selectConsentedProfile(state, speaker);
    if (audio?.url && audio.profileId === (profile?.id ?? null)) {
      if (await dispatch(playUrl(playback, audio.url))) {
        return true;
      }
    }

    // The turn's own URL is absent, has another voice, or has expired.
    for (const chunk of splitIntoChunks(text)) {
      if (!isCurrent(getState(), playback)) {
        break;
      }
      const result = await api.createSpeech(selectInstallId(state), {
        text: chunk,
        language: selectDirection(state, speaker).to,
        voiceFeatures: profile?.features ?? null,
      });
      const url = result.ok && result.data.audioUrl;
      if (!url || !(await dispatch(playUrl(playback, url)))) {
        return false;
      }
    }
    return true;
  };

/** The server sends no audio URL for a translation that is too long to fit in one. */
function canSpeakInChunks(state: RootState, turn: DoneTurn): boolean {
  const {to} = selectDirection(state, turn.side);
  return (
    selectLanguageSupport(state, to).canSpeak &&
    splitIntoChunks(turn.translatedText).length > 1
  );
}

/** Announces the turn at the head of the queue, and plays or skips it. */
export const playNextSpeech =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device}) => {
    const state = getState();
    const speech = selectNextQueuedSpeech(state);
    const turn = speech && selectTurn(state, speech.turnId);
    if (!speech || turn?.status !== 'done') {
      return;
    }

    if (speech.kind === 'translated') {
      if (state.status.isInForeground) {
        device.announce(turn.translatedText);
      }
      if (
        selectSession(state)?.state !== 'active' ||
        state.sides[speech.listener].textOnly ||
        !(speech.audio?.url || canSpeakInChunks(state, turn))
      ) {
        dispatch(playbackSkipped({turnId: turn.id}));
        return;
      }
    }

    const playback = {
      ...speech,
      playbackId: nanoid(),
      isVoiceMatched: selectConsentedProfile(state, speech.speaker) !== null,
    };
    dispatch(playbackStarted(playback));
    const hasPlayed = await dispatch(playSpeech(playback, turn.translatedText));
    if (isCurrent(getState(), playback)) {
      dispatch(playbackFinished());
      if (!hasPlayed) {
        dispatch(showNotice(speech.listener, 'playbackFailed'));
      }
    }
  };

/** Plays a turn's translation now, at the speed of `side`, even if that side is text-only. */
export const replayTurn =
  ({turnId, side}: {turnId: string; side: Side}): AppThunk =>
  (dispatch, getState) => {
    const turn = selectTurn(getState(), turnId);
    if (turn?.status === 'done' && !selectActiveRecording(getState())) {
      dispatch(replayRequested({turnId, speaker: turn.side, listener: side}));
    }
  };

/** Stops the current playback. The next queued turn follows. */
export const stopPlayback = (): AppThunk => dispatch => {
  dispatch(playbackStopped());
};
