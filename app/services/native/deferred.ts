/** A promise that its holder resolves. */
export interface Deferred {
  promise: Promise<void>;
  isResolved: boolean;
  resolve(): void;
}

export function createDeferred(): Deferred {
  let resolvePromise: () => void;
  const deferred: Deferred = {
    promise: new Promise(resolve => {
      resolvePromise = resolve;
    }),
    isResolved: false,
    resolve() {
      deferred.isResolved = true;
      resolvePromise();
    },
  };
  return deferred;
}
