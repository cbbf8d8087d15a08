import {shallowEqual} from 'react-redux';
import type {Entitlement} from '../../types/entitlement';
import {
  parseEntitlement,
  removeExpiredPurchases,
} from '../../utils/entitlement';
import {selectEntitlement} from '../selectors/entitlement';
import {entitlementChanged, entitlementConfirmed} from '../slices/account';
import type {AppThunk, RootState} from '../store';

/** The account as it was when a request was sent. */
export type AccountSnapshot = RootState['account'];

function hasSameBalances(first: Entitlement, second: Entitlement): boolean {
  return shallowEqual(
    {...first, lastSyncedAt: 0},
    {...second, lastSyncedAt: 0},
  );
}

export const loadCachedEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {persistence}) => {
    const result = await persistence.readEntitlement();
    if (result.status === 'found') {
      dispatch(
        entitlementChanged(removeExpiredPurchases(result.value, Date.now())),
      );
    }
  };

/**
 * Applies and caches the entitlement of a response. If the entitlement changed
 * while that request was in flight, either value may be the newer one, so the
 * server is asked again.
 */
export const receiveEntitlement =
  (
    entitlement: Entitlement,
    snapshot: AccountSnapshot,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {persistence}) => {
    const {account} = getState();
    if (account.installId !== snapshot.installId) {
      return false;
    }
    if (hasSameBalances(entitlement, account.entitlement)) {
      dispatch(entitlementConfirmed(entitlement));
    } else if (account.entitlementRevision === snapshot.entitlementRevision) {
      dispatch(entitlementChanged(entitlement));
    } else {
      return dispatch(refreshEntitlement());
    }
    // The server holds the record, so a failure to cache it loses nothing.
    persistence.writeEntitlement(entitlement);
    return true;
  };

/** Applies a 402 response, which means that every balance is zero. */
export const receiveOutOfMinutes =
  (snapshot: AccountSnapshot): AppThunk<Promise<boolean>> =>
  dispatch => {
    const entitlement = {
      ...snapshot.entitlement,
      freeSecondsLeft: 0,
      passSecondsLeft: 0,
      planSecondsLeft: 0,
      lastSyncedAt: Date.now(),
    };
    return dispatch(receiveEntitlement(entitlement, snapshot));
  };

/** Resolves with false if the server did not answer. */
export const refreshEntitlement =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {api}) => {
    const snapshot = getState().account;
    const result = await api.getEntitlement(snapshot.installId);
    if (result.ok) {
      const entitlement = parseEntitlement(result.data, Date.now());
      return dispatch(receiveEntitlement(entitlement, snapshot));
    }
    // The phone's clock may be wrong, so it decides expiry only without the server.
    const cached = selectEntitlement(getState());
    const unexpired = removeExpiredPurchases(cached, Date.now());
    if (!hasSameBalances(cached, unexpired)) {
      dispatch(entitlementChanged(unexpired));
    }
    return false;
  };
