const OUTCOMES = ['complete', 'cancelled', 'failed'] as const;

export type CheckoutOutcome = (typeof OUTCOMES)[number];

/** Returns the outcome that `url` reports, or null if it is not a return page. */
export function getCheckoutOutcome(url: string): CheckoutOutcome | null {
  // The gateway's own URL has the return pages in its query.
  const [urlWithoutQuery] = url.split(/[?#]/);
  return (
    OUTCOMES.find(outcome =>
      urlWithoutQuery.endsWith(`/checkout/${outcome}`),
    ) ?? null
  );
}
