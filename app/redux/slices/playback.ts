import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {Side} from '../../types/conversation';
import {getOtherSide} from '../../utils/sides';
import {recordingRequested} from './recording';
import {sessionEnded, sessionPaused} from './session';
import {textOnlyChanged, voiceChosen} from './sides';
import {
  turnCompleted,
  turnDiscarded,
  turnEdited,
  turnFailed,
  turnSent,
} from './turns';

export interface QueuedSpeech {
  turnId: string;
  speaker: Side;
  /** The side whose speed applies. */
  listener: Side;
  /** `pending`: the translation has not arrived. `requested`: someone pressed Listen. */
  kind: 'pending' | 'translated' | 'requested';
  /** The URL that came with the translation, and the voice profile that it speaks with. */
  audio: {url: string | null; profileId: string | null} | null;
}

export interface Playback extends QueuedSpeech {
  playbackId: string;
  isVoiceMatched: boolean;
}

interface PlaybackState {
  /** In the order in which the turns were sent. A pending turn blocks the later ones. */
  queue: QueuedSpeech[];
  current: Playback | null;
}

const initialState: PlaybackState = {queue: [], current: null};

function removeFromQueue(state: PlaybackState, turnId: string): void {
  state.queue = state.queue.filter(speech => speech.turnId !== turnId);
}

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    replayRequested(
      state,
      {payload}: PayloadAction<Omit<QueuedSpeech, 'kind' | 'audio'>>,
    ) {
      removeFromQueue(state, payload.turnId);
      state.queue.unshift({...payload, kind: 'requested', audio: null});
      state.current = null;
    },
    playbackStarted(state, {payload}: PayloadAction<Playback>) {
      removeFromQueue(state, payload.turnId);
      state.current = payload;
    },
    playbackSkipped(state, {payload}: PayloadAction<{turnId: string}>) {
      removeFromQueue(state, payload.turnId);
    },
    playbackFinished(state) {
      state.current = null;
    },
    playbackStopped(state) {
      state.current = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(turnSent, (state, {payload: {turnId, side}}) => {
        removeFromQueue(state, turnId);
        state.queue.push({
          turnId,
          speaker: side,
          listener: getOtherSide(side),
          kind: 'pending',
          audio: null,
        });
      })
      .addCase(turnCompleted, (state, {payload}) => {
        const speech = state.queue.find(
          ({turnId}) => turnId === payload.turnId,
        );
        if (speech) {
          speech.kind = 'translated';
          speech.audio = {
            url: payload.translation.audioUrl,
            profileId: payload.profileId,
          };
        }
      })
      .addCase(turnEdited, (state, {payload: {turnId}}) => {
        removeFromQueue(state, turnId);
        if (state.current?.turnId === turnId) {
          state.current = null;
        }
      })
      .addCase(recordingRequested, state => {
        state.current = null;
      })
      .addCase(textOnlyChanged, (state, {payload}) => {
        if (payload.textOnly && state.current?.listener === payload.side) {
          state.current = null;
        }
      })
      .addCase(voiceChosen, (state, {payload}) => {
        // Consent to the voice that is playing has ended, so the turn starts again without it.
        if (
          state.current?.isVoiceMatched &&
          state.current.speaker === payload.side
        ) {
          const {turnId, speaker, listener} = state.current;
          const speech = {turnId, speaker, listener, audio: null};
          state.queue.unshift({...speech, kind: 'requested'});
          state.current = null;
        }
      })
      .addCase(sessionPaused, state => {
        state.queue = state.queue.filter(({kind}) => kind === 'pending');
        state.current = null;
      })
      .addCase(sessionEnded, () => initialState)
      .addMatcher(isAnyOf(turnFailed, turnDiscarded), (state, {payload}) =>
        removeFromQueue(state, payload.turnId),
      ),
});

export const {
  playbackFinished,
  playbackSkipped,
  playbackStarted,
  playbackStopped,
  replayRequested,
} = playbackSlice.actions;
