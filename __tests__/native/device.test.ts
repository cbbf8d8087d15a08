import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AccessibilityInfo, Share} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import {device} from '../../app/services/native/device';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'zh-Hans-CN'}, {languageTag: 'en-GB'}],
}));

it("lists the phone's languages in order of preference", () => {
  expect(device.getLanguageTags()).toEqual(['zh-Hans-CN', 'en-GB']);
});

it('keeps the screen awake until told otherwise', () => {
  device.setKeepAwake(true);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  device.setKeepAwake(false);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('has a different haptic for each event', () => {
  device.triggerHaptic('recordingStarted');
  device.triggerHaptic('recordingStopped');
  device.triggerHaptic('refused');
  expect(
    new Set(jest.mocked(HapticFeedback.trigger).mock.calls.flat()).size,
  ).toBe(3);
});

it('copies text to the clipboard', () => {
  device.copyText('駅はどこですか');
  expect(Clipboard.setString).toHaveBeenCalledWith('駅はどこですか');
});

it('treats a dismissed share sheet as success', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'dismissedAction'});
  await expect(device.shareText('Hola')).resolves.toBeUndefined();
  expect(share).toHaveBeenCalledWith({message: 'Hola'});
});

it('announces without interrupting the screen reader', () => {
  device.announce('Hola');
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Hola', {queue: true});
});
