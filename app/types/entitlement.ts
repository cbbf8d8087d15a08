import type {EntitlementBody} from './api';

export type {Product, ProductId} from './api';

/** The server's record of what this installation may spend. */
export interface Entitlement {
  freeSecondsLeft: number;
  passSecondsLeft: number;
  passExpiresAt: number | null;
  plan: EntitlementBody['plan'];
  planRenewsAt: number | null;
  /** The remaining fair-use seconds of the current month. */
  planSecondsLeft: number;
  /** Null until the server has answered once. */
  lastSyncedAt: number | null;
}

/** An entitlement in the form that screens display. */
export interface Balance {
  /** The sum of plan, pass and free seconds. */
  seconds: number;
  /** The value of `seconds` at which a progress bar is full. */
  totalSeconds: number;
  isUnlimited: boolean;
  source: 'free' | 'pass' | 'monthly' | 'annual';
  freeSeconds: number;
  passSeconds: number;
  passExpiresAt: number | null;
  planRenewsAt: number | null;
  hasPurchase: boolean;
}
