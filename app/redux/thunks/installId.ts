import {v4 as createUuid} from 'uuid';
import {selectInstallId} from '../selectors/entitlement';
import {installIdChanged} from '../slices/account';
import type {AppThunk} from '../store';
import {connectServerEvents} from './serverEvents';

export const adoptInstallId =
  (installId: string, isSaved: boolean): AppThunk =>
  (dispatch, getState) => {
    const isNew = installId !== selectInstallId(getState());
    dispatch(installIdChanged({installId, isSaved}));
    if (isNew) {
      dispatch(connectServerEvents());
    }
  };

/**
 * Reads the installId from the keychain, or creates it there. While the
 * keychain fails, the app uses an unsaved one, and the stored one is not
 * overwritten. Resolves with whether the installId in use is saved.
 */
export const loadInstallId =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {keychain}) => {
    if (getState().account.isInstallIdSaved) {
      return true;
    }
    const newInstallId = selectInstallId(getState()) || createUuid();
    try {
      const storedInstallId = await keychain.readInstallId();
      if (storedInstallId === null) {
        await keychain.writeInstallId(newInstallId);
      }
      dispatch(adoptInstallId(storedInstallId ?? newInstallId, true));
      return true;
    } catch {
      dispatch(adoptInstallId(newInstallId, false));
      return false;
    }
  };
