import { getWeekMinute } from '@fuel-card/domain/opening-status';
import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 15_000;

/** The current minute of the week in `timeZone`, so that a station closes while it is on screen. */
export function useWeekMinute(timeZone: string): number {
  const [weekMinute, setWeekMinute] = useState(() => getWeekMinute(new Date(), timeZone));
  useEffect(() => {
    const timer = setInterval(
      () => setWeekMinute(getWeekMinute(new Date(), timeZone)),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [timeZone]);
  return weekMinute;
}
