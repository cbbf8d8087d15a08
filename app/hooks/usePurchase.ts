import {useEffect, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectBalance} from '../redux/selectors/entitlement';
import {refreshEntitlement} from '../redux/thunks/entitlement';
import {confirmPurchase, startCheckout} from '../redux/thunks/purchases';
import type {ProductId} from '../types/entitlement';
import type {CheckoutOutcome} from '../utils/checkout';

type PurchaseFailure = 'cancelled' | 'failed' | 'network' | 'unavailable';

export type Purchase =
  | {
      status:
        | 'idle'
        | 'starting'
        | 'confirming'
        | 'pending'
        | 'confirmed'
        | PurchaseFailure;
    }
  | {status: 'paying'; checkoutUrl: string};

/** Follows one purchase from the Buy button to the new entitlement. */
export function usePurchase() {
  const dispatch = useAppDispatch();
  const {passExpiresAt, planRenewsAt} = useAppSelector(selectBalance);
  const [purchase, setPurchase] = useState<Purchase>({status: 'idle'});

  // A webhook that arrives after the polling has ended moves one of these dates.
  useEffect(() => {
    if (passExpiresAt !== null || planRenewsAt !== null) {
      setPurchase(current =>
        current.status === 'pending' ? {status: 'confirmed'} : current,
      );
    }
  }, [passExpiresAt, planRenewsAt]);

  async function buyProduct(productId: ProductId): Promise<void> {
    setPurchase({status: 'starting'});
    const checkout = await dispatch(startCheckout(productId));
    setPurchase(
      checkout.status === 'ready'
        ? {status: 'paying', checkoutUrl: checkout.checkoutUrl}
        : {status: checkout.reason},
    );
  }

  async function awaitConfirmation(): Promise<void> {
    setPurchase({status: 'confirming'});
    setPurchase({status: await dispatch(confirmPurchase())});
  }

  /** `outcome` is null if the owner closed the sheet before a return page loaded. */
  function finishCheckout(outcome: CheckoutOutcome | null): void {
    if (outcome === 'complete') {
      awaitConfirmation();
    } else {
      setPurchase({status: outcome ?? 'idle'});
      dispatch(refreshEntitlement());
    }
  }

  return {purchase, buyProduct, finishCheckout, awaitConfirmation};
}
