import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {Services} from '..';
import {createApi} from '../api';
import {createServerEvents} from '../serverEvents';
import {device} from './device';
import {keychain} from './keychain';
import {createLifecycle} from './lifecycle';
import {createMicrophonePermission} from './microphonePermission';
import {createNetwork} from './network';
import {createPlayer} from './player';
import {createRecorder} from './recorder';
import {createSoundQueue} from './soundQueue';
import {views} from './views';

/** The Android emulator reaches its host's loopback interface at 10.0.2.2. */
function getSimulatorBaseUrl(): string {
  return Platform.OS === 'android'
    ? 'http://10.0.2.2:8000'
    : 'http://localhost:8000';
}

/** `apiBaseUrl` can be missing in a debug build only. */
export function createNativeServices(apiBaseUrl: string | undefined): Services {
  const baseUrl = apiBaseUrl || getSimulatorBaseUrl();
  const microphonePermission = createMicrophonePermission();
  const soundQueue = createSoundQueue();
  const player = createPlayer(soundQueue);

  return {
    api: createApi({baseUrl}),
    device,
    keychain,
    lifecycle: createLifecycle(microphonePermission.isRequestPending),
    microphonePermission,
    network: createNetwork(),
    player,
    recorder: createRecorder(soundQueue, player.stop),
    serverEvents: createServerEvents({baseUrl}),
    // iOS excludes the default storage from backups, but not one from `createAsyncStorage`.
    storage: AsyncStorage,
    views,
  };
}
