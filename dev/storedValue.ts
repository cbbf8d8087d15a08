import {useSyncExternalStore} from 'react';
import type {ZodType} from 'zod';

export interface StoredValue<Value> {
  key: string;
  get(): Value;
  set(value: Value): void;
  /** Reports changes from this page and from other pages of its origin. */
  subscribe(listener: () => void): () => void;
}

/** A JSON value in localStorage. `schema` supplies the default for a missing one. */
export function createStoredValue<Value>(
  key: string,
  schema: ZodType<Value>,
): StoredValue<Value> {
  let cache: {json: string | null; value: Value} | undefined;
  return {
    key,
    get() {
      const json = localStorage.getItem(key);
      if (cache?.json !== json) {
        cache = {
          json,
          value: schema.parse(json ? JSON.parse(json) : undefined),
        };
      }
      return cache.value;
    },
    set(value) {
      localStorage.setItem(key, JSON.stringify(value));
      // The browser sends this event to every page but the one that wrote.
      window.dispatchEvent(new StorageEvent('storage', {key}));
    },
    subscribe(listener) {
      const handleStorage = (event: StorageEvent) => {
        if (event.key === key) {
          listener();
        }
      };
      window.addEventListener('storage', handleStorage);
      return () => window.removeEventListener('storage', handleStorage);
    },
  };
}

export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value {
  return useSyncExternalStore(storedValue.subscribe, storedValue.get);
}
