import {useEffect, useState} from 'react';

const TICK_INTERVAL_MS = 200;

/** Returns the whole seconds since `startedAt`, or 0 while it is null. */
export function useElapsedSeconds(startedAt: number | null): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    setElapsedSeconds(0);
    if (startedAt === null) {
      return;
    }
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((Date.now() - startedAt) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startedAt]);

  return elapsedSeconds;
}
