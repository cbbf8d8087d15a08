import type {Side} from '../../types/conversation';
import type {VoiceProfile} from '../../types/voice';
import type {RootState} from '../store';

export const selectMyVoiceProfile = (state: RootState) => state.voice.myVoice;

export const selectCaptureStatus = (state: RootState) =>
  state.voice.captureStatus;

export const selectTemporaryProfiles = (state: RootState): VoiceProfile[] =>
  Object.values(state.voice.temporaryProfiles).filter(
    profile => profile !== null,
  );

/** Returns the profile to whose use `side` consents at this moment. */
export function selectConsentedProfile(
  state: RootState,
  side: Side,
): VoiceProfile | null {
  return state.sides[side].voiceMode === 'myVoice'
    ? state.voice.myVoice
    : state.voice.temporaryProfiles[side];
}
