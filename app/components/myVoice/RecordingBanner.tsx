import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../redux/hooks';
import {
  selectIsOnline,
  selectMicrophonePermission,
} from '../../redux/selectors/status';
import {Banner} from '../Banner';
import {MicrophoneBanner} from '../MicrophoneBanner';
import {OfflineBanner} from '../OfflineBanner';

const FAILURE_KEYS = {
  recorderFailed: 'conversation.banner.recorderFailed',
  notEnoughSpeech: 'myVoice.notEnoughSpeech',
  network: 'common.networkError',
  server: 'common.serverError',
  saveFailed: 'common.saveFailed',
} as const;

export type RecordingFailure = keyof typeof FAILURE_KEYS;

/** Says what prevents a recording now, or else why the last one failed. */
export function RecordingBanner({failure}: {failure: RecordingFailure | null}) {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const permission = useAppSelector(selectMicrophonePermission);

  if (permission === 'denied') {
    return <MicrophoneBanner message={t('myVoice.microphoneDenied')} />;
  }
  if (!isOnline) {
    return <OfflineBanner />;
  }
  return (
    failure && (
      <Banner
        severity="error"
        icon="alert-circle-outline"
        message={t(FAILURE_KEYS[failure])}
        maxFontScale={1.5}
      />
    )
  );
}
