import type {ApiProblem} from '../../services/api';
import type {ProductId} from '../../types/api';
import {
  computeBalance,
  hasNewPurchase,
  parseEntitlement,
} from '../../utils/entitlement';
import {parseRestoreCode} from '../../utils/restoreCode';
import {
  selectBalance,
  selectInstallId,
  selectProducts,
} from '../selectors/entitlement';
import {checkoutStarted, productsChanged} from '../slices/account';
import type {AppThunk} from '../store';
import {receiveEntitlement, refreshEntitlement} from './entitlement';
import {adoptInstallId, loadInstallId} from './installId';

const CONFIRMATION_POLL_INTERVAL_MS = 2000;
const MAX_CONFIRMATION_POLLS = 10;

export type CheckoutResult =
  | {status: 'ready'; checkoutUrl: string}
  | {status: 'failed'; reason: 'network' | 'unavailable'};

export type RestoreResult = 'restored' | 'noPurchase' | 'network' | 'server';

export type RestoreWithCodeResult =
  RestoreResult | 'invalidCode' | 'confirmReplace' | 'saveFailed';

const toRestoreFailure = (problem: ApiProblem): RestoreResult =>
  problem === 'network' ? 'network' : 'server';

/** Prices that are already loaded stay on display until new ones arrive. */
export const loadProducts =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {api}) => {
    const isLoaded = () => selectProducts(getState()).status === 'loaded';
    if (!isLoaded()) {
      dispatch(productsChanged({status: 'loading'}));
    }
    const result = await api.getProducts();
    if (result.ok) {
      dispatch(productsChanged({status: 'loaded', ...result.data}));
    } else if (!isLoaded()) {
      dispatch(productsChanged({status: 'failed'}));
    }
  };

export const startCheckout =
  (productId: ProductId): AppThunk<Promise<CheckoutResult>> =>
  async (dispatch, getState, {api}) => {
    if (!(await dispatch(loadInstallId()))) {
      return {status: 'failed', reason: 'unavailable'};
    }
    const [result] = await Promise.all([
      api.createCheckout(selectInstallId(getState()), productId),
      // With a stale entitlement, an earlier purchase would confirm this one.
      dispatch(refreshEntitlement()),
    ]);
    if (!result.ok) {
      const reason = result.problem === 'network' ? 'network' : 'unavailable';
      return {status: 'failed', reason};
    }
    dispatch(checkoutStarted());
    return {status: 'ready', checkoutUrl: result.data.checkoutUrl};
  };

/** The payment's webhook can reach the server after the buyer has returned. */
export const confirmPurchase =
  (): AppThunk<Promise<'confirmed' | 'pending'>> =>
  async (dispatch, getState, {timers}) => {
    let pollCount = 0;
    do {
      await dispatch(refreshEntitlement());
      const {entitlement, entitlementBeforeCheckout} = getState().account;
      if (hasNewPurchase(entitlementBeforeCheckout, entitlement)) {
        return 'confirmed';
      }
      pollCount += 1;
    } while (
      pollCount < MAX_CONFIRMATION_POLLS &&
      (await timers.wait('purchasePoll', CONFIRMATION_POLL_INTERVAL_MS))
    );
    return 'pending';
  };

export const restorePurchases =
  (): AppThunk<Promise<RestoreResult>> =>
  async (dispatch, getState, {api}) => {
    await dispatch(loadInstallId());
    const snapshot = getState().account;
    const result = await api.getEntitlement(snapshot.installId);
    if (!result.ok) {
      return toRestoreFailure(result.problem);
    }
    const entitlement = parseEntitlement(result.data, Date.now());
    await dispatch(receiveEntitlement(entitlement, snapshot));
    return selectBalance(getState()).hasPurchase ? 'restored' : 'noPurchase';
  };

/** Makes `code` the installId, if it has a current purchase. */
export const restoreWithCode =
  ({
    code,
    shouldReplace = false,
  }: {
    code: string;
    shouldReplace?: boolean;
  }): AppThunk<Promise<RestoreWithCodeResult>> =>
  async (dispatch, getState, {api, keychain}) => {
    const installId = parseRestoreCode(code);
    if (!installId) {
      return 'invalidCode';
    }
    const ownResult = await dispatch(restorePurchases());
    const isOwnCode = installId === selectInstallId(getState());
    if (isOwnCode || ownResult === 'network' || ownResult === 'server') {
      return ownResult;
    }

    const result = await api.getEntitlement(installId);
    if (!result.ok) {
      return toRestoreFailure(result.problem);
    }
    const entitlement = parseEntitlement(result.data, Date.now());
    if (!computeBalance(entitlement).hasPurchase) {
      return 'noPurchase';
    }
    if (ownResult === 'restored' && !shouldReplace) {
      return 'confirmReplace';
    }

    try {
      await keychain.writeInstallId(installId);
    } catch {
      return 'saveFailed';
    }
    dispatch(adoptInstallId(installId, true));
    await dispatch(receiveEntitlement(entitlement, getState().account));
    return 'restored';
  };
