import type {Services} from '../../app/services';
import type {Device, PermissionStatus} from '../../app/services/device';
import type {ServerEventListeners} from '../../app/services/serverEvents';
import {INSTALL_ID} from './factories';
import {createFakeApi} from './fakeApi';
import {createFakePlayer, createFakeRecorder} from './fakeAudio';
import {fakeViews} from './fakeViews';

/** Replaces each method of `fake` with a Jest mock that has the same behaviour. */
function mockMethods<Fake extends object>(fake: Fake): jest.Mocked<Fake> {
  for (const [name, value] of Object.entries(fake)) {
    if (typeof value === 'function') {
      Object.assign(fake, {[name]: jest.fn(value)});
    }
  }
  return fake as jest.Mocked<Fake>;
}

function createEmitter() {
  const listeners = new Set<(value: boolean) => void>();
  return {
    emit: (value: boolean) => listeners.forEach(listener => listener(value)),
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function createFakeNetwork() {
  const emitter = createEmitter();
  let isOnline = true;
  return {
    setOnline(value: boolean) {
      isOnline = value;
      emitter.emit(value);
    },
    subscribe(listener: (value: boolean) => void) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
  };
}

function createFakeLifecycle() {
  const {emit, subscribe} = createEmitter();
  return {setActive: emit, subscribe};
}

function createFakePermission() {
  const permission = {
    status: 'granted' as PermissionStatus,
    getStatus: async () => permission.status,
    request: async () => permission.status,
    openSettings: async () => {},
  };
  return permission;
}

/** The limit of SQLite's variables in one statement, up to Android 11. */
const MAX_KEYS_PER_CALL = 999;

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error('too many SQL variables');
  }
}

export function createFakeStorage() {
  const items = new Map<string, string>();
  return mockMethods({
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    async getMany(keys: string[]) {
      assertKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, items.get(key) ?? null]));
    },
    getAllKeys: async () => [...items.keys()],
    async setItem(key: string, value: string) {
      items.set(key, value);
    },
    async removeMany(keys: string[]) {
      assertKeyCount(keys);
      keys.forEach(key => items.delete(key));
    },
  });
}

function createFakeKeychain() {
  const keychain = {
    installId: INSTALL_ID as string | null,
    readInstallId: async () => keychain.installId,
    async writeInstallId(installId: string) {
      keychain.installId = installId;
    },
  };
  return keychain;
}

function createFakeServerEvents() {
  const serverEvents = {
    /** A test calls these to emit an event. Null while disconnected. */
    listeners: null as ServerEventListeners | null,
    connect(_installId: string, listeners: ServerEventListeners) {
      serverEvents.listeners = listeners;
    },
    disconnect() {
      serverEvents.listeners = null;
    },
    joinTurn(_turnId: string) {},
  };
  return serverEvents;
}

function createFakeDevice(): Device {
  return {
    getLanguageTags: () => ['en-US'],
    setKeepAwake() {},
    triggerHaptic() {},
    copyText() {},
    async shareText() {},
    announce() {},
  };
}

/** Every method is a Jest mock with working default behaviour. */
export function createFakeServices() {
  const recorder = mockMethods(createFakeRecorder());
  const {api, server} = createFakeApi(() => recorder.durationSeconds);
  const services = {
    api: mockMethods(api),
    device: mockMethods(createFakeDevice()),
    keychain: mockMethods(createFakeKeychain()),
    lifecycle: mockMethods(createFakeLifecycle()),
    microphonePermission: mockMethods(createFakePermission()),
    network: mockMethods(createFakeNetwork()),
    player: mockMethods(createFakePlayer()),
    recorder,
    serverEvents: mockMethods(createFakeServerEvents()),
    storage: createFakeStorage(),
    views: fakeViews,
  } satisfies Services;
  return {...services, server};
}

export type FakeServices = ReturnType<typeof createFakeServices>;
