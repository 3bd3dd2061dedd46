import { formatCountdown } from '@fuel-card/client/dates';
import { useEffect, useState, type ReactElement } from 'react';

const TICK_MS = 500;

/** Counts from the server's figure with a monotonic timer, as the device's clock may be wrong. */
export function Countdown({ expiresInSeconds }: { expiresInSeconds: number }): ReactElement {
  const [secondsLeft, setSecondsLeft] = useState(expiresInSeconds);

  useEffect(() => {
    const deadlineMs = performance.now() + expiresInSeconds * 1000;
    const timer = setInterval(() => {
      setSecondsLeft(Math.max(0, Math.ceil((deadlineMs - performance.now()) / 1000)));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [expiresInSeconds]);

  return <strong role="timer">{formatCountdown(secondsLeft)}</strong>;
}
