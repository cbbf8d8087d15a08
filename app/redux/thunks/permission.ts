import type {PermissionStatus} from '../../services/device';
import {microphonePermissionRead} from '../slices/status';
import type {AppThunk} from '../store';

const updatePermission =
  (method: 'getStatus' | 'request'): AppThunk<Promise<PermissionStatus>> =>
  async (dispatch, _getState, {microphonePermission}) => {
    const status = await microphonePermission[method]().catch(
      () => 'denied' as const,
    );
    dispatch(microphonePermissionRead(status));
    return status;
  };

export const readMicrophonePermission = () => updatePermission('getStatus');

export const requestMicrophonePermission = () => updatePermission('request');

/** Resolves with false if the system could not open its settings. */
export const openSystemSettings =
  (): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, {microphonePermission}) =>
    microphonePermission.openSettings().then(
      () => true,
      () => false,
    );
