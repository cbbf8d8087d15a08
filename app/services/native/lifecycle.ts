import {AppState, Platform, type AppStateStatus} from 'react-native';
import type {Lifecycle} from '../device';

export function createLifecycle(
  isPermissionRequestPending: () => boolean,
): Lifecycle {
  /**
   * iOS reports a prompt or the notification shade as "inactive". Android
   * reports its permission prompt as "background", like another app.
   */
  function hasUserLeft(status: AppStateStatus): boolean {
    return (
      status === 'background' &&
      !(Platform.OS === 'android' && isPermissionRequestPending())
    );
  }

  return {
    subscribe(listener) {
      let isActive = true;
      const subscription = AppState.addEventListener('change', status => {
        if (isActive ? hasUserLeft(status) : status === 'active') {
          isActive = !isActive;
          listener(isActive);
        }
      });
      return () => subscription.remove();
    },
  };
}
