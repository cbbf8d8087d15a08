import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Product} from '../../types/api';
import type {Entitlement} from '../../types/entitlement';
import {NEW_INSTALL_ENTITLEMENT} from '../../utils/entitlement';

export type ProductsState =
  {status: 'loading' | 'failed'} | {status: 'loaded'; products: Product[]};

interface AccountState {
  installId: string;
  /** False while the keychain fails; a purchase would then be lost with the process. */
  isInstallIdSaved: boolean;
  entitlement: Entitlement;
  /** Counts changes of `entitlement`, to detect a response that overlapped one. */
  entitlementRevision: number;
  entitlementBeforeCheckout: Entitlement;
  products: ProductsState;
}

const initialState: AccountState = {
  installId: '',
  isInstallIdSaved: false,
  entitlement: NEW_INSTALL_ENTITLEMENT,
  entitlementRevision: 0,
  entitlementBeforeCheckout: NEW_INSTALL_ENTITLEMENT,
  products: {status: 'loading'},
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    installIdChanged(
      state,
      {payload}: PayloadAction<{installId: string; isSaved: boolean}>,
    ) {
      state.installId = payload.installId;
      state.isInstallIdSaved = payload.isSaved;
    },
    entitlementChanged(state, {payload}: PayloadAction<Entitlement>) {
      state.entitlement = payload;
      state.entitlementRevision += 1;
    },
    entitlementConfirmed(state, {payload}: PayloadAction<Entitlement>) {
      state.entitlement.lastSyncedAt = payload.lastSyncedAt;
    },
    checkoutStarted(state) {
      state.entitlementBeforeCheckout = {...state.entitlement};
    },
    productsChanged(state, {payload}: PayloadAction<ProductsState>) {
      state.products = payload;
    },
  },
});

export const {
  checkoutStarted,
  entitlementChanged,
  entitlementConfirmed,
  installIdChanged,
  productsChanged,
} = accountSlice.actions;
