import {ProfilePage} from '../components/myVoice/ProfilePage';
import {RecordingPage} from '../components/myVoice/RecordingPage';
import {useAppSelector} from '../redux/hooks';
import {selectMyVoiceProfile} from '../redux/selectors/voice';

export function MyVoiceScreen() {
  const profile = useAppSelector(selectMyVoiceProfile);
  return profile ? (
    <ProfilePage createdAt={profile.createdAt} />
  ) : (
    <RecordingPage />
  );
}
