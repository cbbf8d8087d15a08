import {waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, NativeModules} from 'react-native';

// Only the native module is a double, so the library's own reachability check is under test.
NativeModules.RNCNetInfo = {
  addListener: jest.fn(),
  configure: jest.fn(),
  getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  removeListeners: jest.fn(),
};
const {createNetwork} = require('../../app/services/native/network');

const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});

async function subscribeToNetwork() {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  return listener;
}

it('sends no reachability request', async () => {
  await subscribeToNetwork();
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('reports a connection although its reachability is unchecked', async () => {
  expect(await subscribeToNetwork()).not.toHaveBeenCalledWith(false);
});

it.each([
  ['none', false, false],
  ['unknown', null, true],
])(
  'for the type %s and isConnected %s reports %s',
  async (type, isConnected, isOnline) => {
    const listener = await subscribeToNetwork();
    listener.mockClear();
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type,
      isConnected,
    });
    expect(listener).toHaveBeenLastCalledWith(isOnline);
  },
);
