import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type {MicrophonePermission, PermissionStatus} from '../device';

export interface NativeMicrophonePermission extends MicrophonePermission {
  isRequestPending(): boolean;
}

/** Only `request` returns "blocked" on Android, so it is not a separate status. */
function convertToStatus(result: string): PermissionStatus {
  return result === RESULTS.GRANTED ? 'granted' : 'denied';
}

export function createMicrophonePermission(): NativeMicrophonePermission {
  const permission =
    Platform.OS === 'android'
      ? PERMISSIONS.ANDROID.RECORD_AUDIO
      : PERMISSIONS.IOS.MICROPHONE;
  let pendingRequestCount = 0;

  return {
    getStatus: () => check(permission).then(convertToStatus),
    async request() {
      pendingRequestCount += 1;
      try {
        return convertToStatus(await request(permission));
      } finally {
        pendingRequestCount -= 1;
      }
    },
    isRequestPending: () => pendingRequestCount > 0,
    openSettings: () => openSettings('application'),
  };
}
