import type {EntitlementBody} from '../types/api';
import type {Balance, Entitlement} from '../types/entitlement';

const FREE_SECONDS = 5 * 60;
const PASS_SECONDS = 40 * 60;
const FAIR_USE_SECONDS = 600 * 60;
const MIN_UNLIMITED_SECONDS = 60 * 60;
const ENCODER_PADDING_SECONDS = 0.1;

export const NEW_INSTALL_ENTITLEMENT: Entitlement = {
  freeSecondsLeft: FREE_SECONDS,
  passSecondsLeft: 0,
  passExpiresAt: null,
  plan: 'none',
  planRenewsAt: null,
  planSecondsLeft: 0,
  lastSyncedAt: null,
};

function parseTimestamp(isoDate: string | null): number | null {
  return isoDate === null ? null : Date.parse(isoDate);
}

export function parseEntitlement(
  body: EntitlementBody,
  now: number,
): Entitlement {
  return {
    freeSecondsLeft: body.freeSecondsLeft,
    passSecondsLeft: body.passSecondsLeft,
    passExpiresAt: parseTimestamp(body.passExpiresAt),
    plan: body.plan,
    planRenewsAt: parseTimestamp(body.planRenewsAt),
    planSecondsLeft: body.planSecondsLeft,
    lastSyncedAt: now,
  };
}

/** Removes a pass and a plan that have ended at `now` from a cached entitlement. */
export function removeExpiredPurchases(
  entitlement: Entitlement,
  now: number,
): Entitlement {
  const hasEnded = (endsAt: number | null) => endsAt !== null && endsAt <= now;
  return {
    ...entitlement,
    ...(hasEnded(entitlement.passExpiresAt) && {
      passSecondsLeft: 0,
      passExpiresAt: null,
    }),
    ...(hasEnded(entitlement.planRenewsAt) && {
      plan: 'none',
      planRenewsAt: null,
      planSecondsLeft: 0,
    }),
  };
}

/** Applies the server's rounding to the `audioSeconds` that the phone measured. */
export function estimateBilledSeconds(audioSeconds: number): number {
  return Math.ceil(audioSeconds - ENCODER_PADDING_SECONDS);
}

/** Every payment moves the end of the pass or of the plan to a later time. */
export function hasNewPurchase(
  before: Entitlement,
  after: Entitlement,
): boolean {
  return (
    (after.passExpiresAt ?? 0) > (before.passExpiresAt ?? 0) ||
    (after.planRenewsAt ?? 0) > (before.planRenewsAt ?? 0)
  );
}

function getBalanceSource(entitlement: Entitlement): Balance['source'] {
  if (entitlement.plan !== 'none') {
    return entitlement.plan;
  }
  return entitlement.passSecondsLeft > 0 ? 'pass' : 'free';
}

function getTotalSeconds(entitlement: Entitlement): number {
  const {freeSecondsLeft, passSecondsLeft} = entitlement;
  if (entitlement.plan !== 'none') {
    return FAIR_USE_SECONDS + passSecondsLeft + freeSecondsLeft;
  }
  if (passSecondsLeft > 0) {
    const passCount = Math.ceil(passSecondsLeft / PASS_SECONDS);
    return passCount * PASS_SECONDS + freeSecondsLeft;
  }
  return Math.max(FREE_SECONDS, freeSecondsLeft);
}

export function computeBalance(entitlement: Entitlement): Balance {
  const {freeSecondsLeft, passSecondsLeft, planSecondsLeft} = entitlement;
  const source = getBalanceSource(entitlement);
  return {
    seconds: planSecondsLeft + passSecondsLeft + freeSecondsLeft,
    totalSeconds: getTotalSeconds(entitlement),
    isUnlimited: planSecondsLeft >= MIN_UNLIMITED_SECONDS,
    source,
    freeSeconds: freeSecondsLeft,
    passSeconds: passSecondsLeft,
    passExpiresAt: entitlement.passExpiresAt,
    planRenewsAt: entitlement.planRenewsAt,
    hasPurchase: source !== 'free',
  };
}
