import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../device';

export function createNetwork(): Network {
  // The default reachability check polls a Google URL. Without it
  // `isInternetReachable` is always false on iOS, so only `isConnected` is read.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe: listener =>
      // `isConnected` is null while the status is unknown.
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
}
