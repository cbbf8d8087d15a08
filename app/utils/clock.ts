/** React Native provides this global, but not its type. */
declare const performance: {now(): number};

/** Returns a time for measuring durations, which a change of the phone's clock does not affect. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}
