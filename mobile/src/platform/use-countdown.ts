import { useEffect, useState } from 'react';

const TICK_MS = 250;

/** Counts down from the server's latest `expiresInSeconds`. It never reads the wall clock. */
export function useCountdown(expiresInSeconds: number): number {
  const [tick, setTick] = useState({ expiresInSeconds, secondsLeft: expiresInSeconds });

  useEffect(() => {
    const startMs = performance.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.floor((performance.now() - startMs) / 1000);
      const secondsLeft = Math.max(0, expiresInSeconds - elapsedSeconds);
      setTick((previous) =>
        previous.expiresInSeconds === expiresInSeconds && previous.secondsLeft === secondsLeft
          ? previous
          : { expiresInSeconds, secondsLeft },
      );
      if (secondsLeft === 0) clearInterval(timer);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [expiresInSeconds]);

  return tick.expiresInSeconds === expiresInSeconds ? tick.secondsLeft : expiresInSeconds;
}
