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

/**
 * Opens the system settings unless a prompt gets the permission. After a
 * one-time grant expires or iOS resets its privacy settings, only a prompt can.
 */
export const openSystemSettings =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {microphonePermission}) => {
    if ((await dispatch(requestMicrophonePermission())) === 'denied') {
      // The banner stays on display, so a failure needs no report.
      await microphonePermission.openSettings().catch(() => {});
    }
  };
