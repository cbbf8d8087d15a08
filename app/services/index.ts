import type {Api} from './api';
import type {Player, Recorder} from './audio';
import type {Device, Lifecycle, MicrophonePermission, Network} from './device';
import type {ServerEvents} from './serverEvents';
import type {Keychain, KeyValueStorage} from './storage';
import type {Views} from './views';

/** Everything outside the app's JavaScript. The entry point passes it to `App`. */
export interface Services {
  api: Api;
  device: Device;
  keychain: Keychain;
  lifecycle: Lifecycle;
  microphonePermission: MicrophonePermission;
  network: Network;
  player: Player;
  recorder: Recorder;
  serverEvents: ServerEvents;
  storage: KeyValueStorage;
  views: Views;
}
