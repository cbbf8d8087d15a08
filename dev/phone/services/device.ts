import type {
  Device,
  Lifecycle,
  MicrophonePermission,
  Network,
} from '../../../app/services/device';
import {
  previewSettings,
  subscribeToSetting,
  updateSettings,
} from '../../settings';

export const device: Device = {
  getLanguageTags() {
    const {phoneLanguage} = previewSettings.get();
    return phoneLanguage ? [phoneLanguage] : [...navigator.languages];
  },
  // The preview neither keeps the computer awake nor has a vibration motor.
  setKeepAwake() {},
  triggerHaptic() {},
  copyText(text) {
    navigator.clipboard.writeText(text).catch(console.warn);
  },
  /** The clipboard stands in for the share sheet. */
  shareText: text => navigator.clipboard.writeText(text),
  announce(text) {
    document.getElementById('announcement')!.textContent = text;
  },
};

const getPermission = async () => previewSettings.get().microphonePermission;

export const microphonePermission: MicrophonePermission = {
  getStatus: getPermission,
  request: getPermission,
  async openSettings() {
    // eslint-disable-next-line no-alert -- The dialog stands in for the system settings.
    if (confirm('System settings: allow Tablemate to use the microphone?')) {
      updateSettings({microphonePermission: 'granted'});
    }
  },
};

export const network: Network = {
  subscribe(listener) {
    const reportStatus = () =>
      listener(previewSettings.get().network === 'online');
    reportStatus();
    return subscribeToSetting('network', reportStatus);
  },
};

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const reportVisibility = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', reportVisibility);
    // On a phone the permission changes in the system settings, so the app learns of it on return.
    const unsubscribe = subscribeToSetting(
      'microphonePermission',
      reportVisibility,
    );
    return () => {
      document.removeEventListener('visibilitychange', reportVisibility);
      unsubscribe();
    };
  },
};
