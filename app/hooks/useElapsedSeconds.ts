import {useEffect, useState} from 'react';
import {getMonotonicTimeMs} from '../utils/clock';

const TICK_INTERVAL_MS = 200;

/** Returns the whole seconds since `isRunning` became true, or 0 while it is false. */
export function useElapsedSeconds(isRunning: boolean): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    setElapsedSeconds(0);
    if (!isRunning) {
      return;
    }
    const startedAt = getMonotonicTimeMs();
    const timer = setInterval(
      () =>
        setElapsedSeconds(
          Math.floor((getMonotonicTimeMs() - startedAt) / 1000),
        ),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning]);

  return elapsedSeconds;
}
