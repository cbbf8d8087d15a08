/** Named timers that can be cancelled one by one or all together. */
export interface Timers {
  /**
   * Resolves with true after `delayMs`, or with false once the timer is
   * cancelled. A second timer with the same `name` cancels the first.
   */
  wait(name: string, delayMs: number): Promise<boolean>;
  cancel(name: string): void;
  cancelAll(): void;
}

export function createTimers(): Timers {
  const cancellers = new Map<string, () => void>();
  const cancel = (name: string) => cancellers.get(name)?.();

  return {
    wait(name, delayMs) {
      cancel(name);
      return new Promise(resolve => {
        const settle = (hasElapsed: boolean) => {
          clearTimeout(timeout);
          cancellers.delete(name);
          resolve(hasElapsed);
        };
        const timeout = setTimeout(() => settle(true), delayMs);
        cancellers.set(name, () => settle(false));
      });
    },
    cancel,
    cancelAll: () => [...cancellers.keys()].forEach(cancel),
  };
}
