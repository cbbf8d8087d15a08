import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {createApi} from '../../app/services/api';
import {createNativeServices} from '../../app/services/native';
import {createServerEvents} from '../../app/services/serverEvents';
import {createSound} from './doubles/nitroSound';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-file-access', () => require('./doubles/fileAccess'));
jest.mock('react-native-nitro-sound', () => require('./doubles/nitroSound'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('../../app/services/api', () => ({createApi: jest.fn()}));
jest.mock('../../app/services/serverEvents', () => ({
  createServerEvents: jest.fn(),
}));
jest.mock('../../app/services/native/device', () => ({}));
jest.mock('../../app/services/native/keychain', () => ({}));
jest.mock('../../app/services/native/network', () => ({
  createNetwork: jest.fn(),
}));
jest.mock('../../app/services/native/views', () => ({}));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['android', undefined, 'http://10.0.2.2:8000'],
  ['ios', undefined, 'http://localhost:8000'],
  ['ios', '', 'http://localhost:8000'],
  ['android', 'https://api.example', 'https://api.example'],
] as const)(
  'on %s with API_BASE_URL %p connects to %s',
  (platform, apiBaseUrl, baseUrl) => {
    Platform.OS = platform;
    createNativeServices(apiBaseUrl);
    expect(createApi).toHaveBeenCalledWith({baseUrl});
    expect(createServerEvents).toHaveBeenCalledWith({baseUrl});
  },
);

it('gives the recorder and the player one sound instance', () => {
  createNativeServices(undefined);
  expect(createSound).toHaveBeenCalledTimes(1);
});

it('uses the storage that iOS excludes from backups', () => {
  expect(createNativeServices(undefined).storage).toBe(AsyncStorage);
});
