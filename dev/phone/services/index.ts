import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import type {Services} from '../../../app/services';
import {createApi} from '../../../app/services/api';
import {createServerEvents} from '../../../app/services/serverEvents';
import {previewSettings, subscribeToSetting} from '../../settings';
import {
  applySampleDialogue,
  applyServerMode,
  readChosenPair,
} from '../serverOptions';
import {views} from '../views';
import {device, lifecycle, microphonePermission, network} from './device';
import {keychain} from './keychain';
import {createPlayer} from './player';
import {createRecorder} from './recorder';
import {restartSampleDialogue} from './sampleCapture';

/** The phone's own API client and socket, with browser stand-ins for everything native. */
export function createPreviewServices(): Services {
  const api = createApi({baseUrl: location.origin});
  const serverEvents = createServerEvents({baseUrl: location.origin});
  const enqueue = pLimit(1);
  /** Reports a reconnection, after which the app reads its languages and balance again. */
  let refreshApp = () => {};

  applyServerMode();
  previewSettings.subscribe(applyServerMode);
  subscribeToSetting('serverMode', () => refreshApp());
  subscribeToSetting('sampleDialogue', () => refreshApp());

  return {
    api: {
      ...api,
      async getLanguages() {
        await enqueue(applySampleDialogue).catch(console.warn);
        return api.getLanguages();
      },
      warmUp(installId, languages) {
        restartSampleDialogue();
        return api.warmUp(installId, languages);
      },
    },
    serverEvents: {
      ...serverEvents,
      connect(installId, listeners) {
        refreshApp = listeners.onConnected;
        serverEvents.connect(installId, listeners);
      },
    },
    storage: {
      ...AsyncStorage,
      async setItem(key, value) {
        const previousPair = await readChosenPair();
        await AsyncStorage.setItem(key, value);
        if (
          JSON.stringify(await readChosenPair()) !==
          JSON.stringify(previousPair)
        ) {
          refreshApp();
        }
      },
    },
    device,
    keychain,
    lifecycle,
    microphonePermission,
    network,
    player: createPlayer(),
    recorder: createRecorder(),
    views,
  };
}
