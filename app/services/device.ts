import type {Unsubscribe} from './subscription';

export type PermissionStatus = 'granted' | 'denied';

export interface MicrophonePermission {
  /** Reads the status without a prompt. */
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Network {
  /** Reports the current status, then every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  /** Reports false when the user leaves the app or a phone call covers it. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface Device {
  /** The phone's preferred languages as BCP-47 tags, first choice first. */
  getLanguageTags(): string[];
  setKeepAwake(shouldKeepAwake: boolean): void;
  triggerHaptic(
    event: 'recordingStarted' | 'recordingStopped' | 'refused',
  ): void;
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  /** Has the screen reader, if one is on, read `text`. */
  announce(text: string): void;
}
