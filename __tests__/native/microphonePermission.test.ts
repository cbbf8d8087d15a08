import {Platform} from 'react-native';
import {check, openSettings, request} from 'react-native-permissions';
import {createMicrophonePermission} from '../../app/services/native/microphonePermission';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => jest.clearAllMocks());

it.each([
  ['android', 'android.permission.RECORD_AUDIO'],
  ['ios', 'ios.permission.MICROPHONE'],
] as const)('on %s requests %s', async (platform, permission) => {
  Platform.OS = platform;
  await createMicrophonePermission().request();
  expect(request).toHaveBeenCalledWith(permission);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)('reports the result %s as %s', async (result, status) => {
  jest.mocked(request).mockResolvedValueOnce(result);
  expect(await createMicrophonePermission().request()).toBe(status);
});

it('reads the status without a prompt', async () => {
  jest.mocked(check).mockResolvedValueOnce('denied');
  expect(await createMicrophonePermission().getStatus()).toBe('denied');
  expect(request).not.toHaveBeenCalled();
});

it('has a pending request until the prompt closes, even with an error', async () => {
  jest.mocked(request).mockRejectedValueOnce(new Error('No activity'));
  const permission = createMicrophonePermission();
  const result = permission.request();
  expect(permission.isRequestPending()).toBe(true);
  await expect(result).rejects.toThrow();
  expect(permission.isRequestPending()).toBe(false);
});

it("opens the app's page in the system settings", async () => {
  await createMicrophonePermission().openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
