import {v4 as createUuid} from 'uuid';
import type {Side, VoiceMode} from '../../types/conversation';
import {selectOpenSession} from '../selectors/conversation';
import {selectTemporaryProfiles} from '../selectors/voice';
import {voiceChosen} from '../slices/sides';
import type {AppThunk} from '../store';

/** Records or revokes the consent of `side`. Only side A can use My Voice. */
export const chooseVoice =
  ({side, voiceMode}: {side: Side; voiceMode: VoiceMode}): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const canUseMyVoice = side === 'A' && state.voice.myVoice !== null;
    if (
      !selectOpenSession(state) ||
      state.sides[side].voiceMode === voiceMode ||
      (voiceMode === 'myVoice' && !canUseMyVoice)
    ) {
      return;
    }
    dispatch(
      voiceChosen({
        side,
        voiceMode,
        chosenAt: Date.now(),
        tempProfileId: voiceMode === 'temporary' ? createUuid() : null,
      }),
    );
  };

/** Makes the stored temporary profiles equal to those in the state. */
export const saveTemporaryProfiles =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {persistence}) => {
    const profiles = selectTemporaryProfiles(getState());
    await Promise.all([
      persistence.deleteTemporaryProfilesExcept(profiles.map(({id}) => id)),
      ...profiles.map(persistence.writeTemporaryProfile),
    ]);
  };
