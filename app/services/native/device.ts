import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AccessibilityInfo, Share} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import {getLocales} from 'react-native-localize';
import type {Device} from '../device';

const HAPTIC_TYPES = {
  recordingStarted: 'impactMedium',
  recordingStopped: 'impactLight',
  refused: 'notificationWarning',
} as const;

export const device: Device = {
  getLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
  setKeepAwake(shouldKeepAwake) {
    if (shouldKeepAwake) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },
  triggerHaptic: event => HapticFeedback.trigger(HAPTIC_TYPES[event]),
  copyText: text => Clipboard.setString(text),
  async shareText(text) {
    await Share.share({message: text});
  },
  // Without `queue`, VoiceOver cuts off what it is reading.
  announce: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true}),
};
