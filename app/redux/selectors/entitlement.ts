import {createSelector} from '@reduxjs/toolkit';
import {computeBalance} from '../../utils/entitlement';
import {LOW_BALANCE_SECONDS} from '../../utils/limits';
import type {RootState} from '../store';

export const selectInstallId = (state: RootState) => state.account.installId;

export const selectRestoreCode = selectInstallId;

export const selectEntitlement = (state: RootState) =>
  state.account.entitlement;

export const selectBalance = createSelector(selectEntitlement, computeBalance);

export function selectIsBalanceLow(state: RootState): boolean {
  const {seconds} = selectBalance(state);
  return seconds > 0 && seconds <= LOW_BALANCE_SECONDS;
}

export const selectProducts = (state: RootState) => state.account.products;
