import {useNavigation} from '@react-navigation/native';
import type {StyleProp, ViewStyle} from 'react-native';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectNotice,
  selectSpeakState,
} from '../../redux/selectors/conversation';
import {openSystemSettings} from '../../redux/thunks/permission';
import type {Notice, SpeakState} from '../../types/conversation';
import {Banner} from '../Banner';
import type {BannerProps} from '../Banner';
import {useHalf} from './HalfContext';
import {CONTROL_MAX_FONT_SCALE} from './layout';

const BANNERS = {
  copied: {severity: 'neutral', icon: 'content-copy'},
  languageUnavailable: {severity: 'warning', icon: 'translate-off'},
  lowBalance: {severity: 'warning', icon: 'timer-alert-outline'},
  microphoneDenied: {severity: 'warning', icon: 'microphone-off'},
  offline: {severity: 'warning', icon: 'wifi-off'},
  outOfMinutes: {severity: 'error', icon: 'timer-off-outline'},
  paused: {severity: 'neutral', icon: 'pause-circle-outline'},
  playbackFailed: {severity: 'warning', icon: 'volume-off'},
  recorderFailed: {severity: 'error', icon: 'microphone-off'},
  saveFailed: {severity: 'error', icon: 'content-save-alert-outline'},
  silence: {severity: 'neutral', icon: 'ear-hearing-off'},
} satisfies Partial<
  Record<Notice | SpeakState, Pick<BannerProps, 'severity' | 'icon'>>
>;

function hasBanner(
  status: Notice | SpeakState,
): status is keyof typeof BANNERS {
  return status in BANNERS;
}

/** The half's current notice, or the reason why nobody can speak. Only the owner gets actions. */
export function HalfBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const navigation = useNavigation<ScreenProps<'Conversation'>['navigation']>();
  const dispatch = useAppDispatch();
  const {side, t} = useHalf();
  const notice = useAppSelector(state => selectNotice(state, side));
  const speakState = useAppSelector(state => selectSpeakState(state, side));
  // A low balance matters less than whatever prevents speaking.
  const status =
    notice === 'lowBalance' && hasBanner(speakState)
      ? speakState
      : (notice ?? speakState);
  const isOwner = side === 'A';
  if (!hasBanner(status) || (status === 'microphoneDenied' && !isOwner)) {
    return null;
  }

  let action: BannerProps['action'];
  if (status === 'microphoneDenied') {
    action = {
      label: t('banner.openSettings'),
      onPress: () => dispatch(openSystemSettings()),
    };
  } else if (
    isOwner &&
    (status === 'outOfMinutes' || status === 'lowBalance')
  ) {
    action = {
      label: t('banner.getMinutes'),
      onPress: () => navigation.navigate('Plans'),
    };
  }

  return (
    <Banner
      {...BANNERS[status]}
      message={t(`banner.${status}`)}
      action={action}
      maxFontScale={CONTROL_MAX_FONT_SCALE}
      style={style}
    />
  );
}
