import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../redux/hooks';
import {openSystemSettings} from '../redux/thunks/permission';
import {Banner} from './Banner';

/** Says that the microphone is denied, and links to the system settings. */
export function MicrophoneBanner({message}: {message: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Banner
      severity="warning"
      icon="microphone-off"
      message={message}
      maxFontScale={1.5}
      action={{
        label: t('conversation.banner.openSettings'),
        onPress: () => dispatch(openSystemSettings()),
      }}
    />
  );
}
