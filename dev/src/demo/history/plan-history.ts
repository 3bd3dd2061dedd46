import { hash } from 'node:crypto';
import { addSeconds, DAY_SECONDS, HOUR_SECONDS } from '@fuel-card/domain/time';
import { range, sortBy } from 'es-toolkit';
import type { DemoHolder } from '../holders.ts';

export const HISTORY_DAYS = 365;

const FIRST_HOUR_UTC = 7;
const ACTIVE_HOUR_COUNT = 10;

const ACTIVITY_KINDS = ['fuel', 'transfers', 'purchases', 'conversions', 'driving'] as const;

export interface Activity {
  kind: (typeof ACTIVITY_KINDS)[number];
  holder: DemoHolder;
  time: Date;
  /** Whether it is the holder's last activity of its kind. */
  isLatest: boolean;
  /** Seeds the activity's pseudo-random choices, so that every database gets the same history. */
  randomSeed: string;
}

/** A number from 0 up to 1 that depends only on `randomSeed`. */
function getRandomFraction(randomSeed: string): number {
  return hash('sha256', randomSeed, 'buffer').readUInt32BE() / 2 ** 32;
}

export function pickItem<Item>(items: Item[], randomSeed: string): Item {
  const item = items[Math.floor(getRandomFraction(randomSeed) * items.length)];
  if (item === undefined) throw new RangeError(`items is empty for ${randomSeed}`);
  return item;
}

function planHabit(holder: DemoHolder, kind: Activity['kind'], endTime: Date): Activity[] {
  const intervalDays = holder[kind]?.intervalDays;
  if (!intervalDays) return [];
  const lastMidnight = new Date(new Date(endTime).setUTCHours(0, 0, 0, 0));
  return range(Math.floor(HISTORY_DAYS / intervalDays)).map((index) => {
    const randomSeed = `${holder.phone} ${kind} ${index}`;
    const daysAgo = Math.ceil((index + getRandomFraction(`${randomSeed} day`) / 2) * intervalDays);
    const hour = FIRST_HOUR_UTC + getRandomFraction(`${randomSeed} hour`) * ACTIVE_HOUR_COUNT;
    const time = addSeconds(lastMidnight, hour * HOUR_SECONDS - daysAgo * DAY_SECONDS);
    return { kind, holder, time, isLatest: index === 0, randomSeed };
  });
}

/** What the holders did in the year before `endTime`, oldest first. */
export function planHistory(holders: DemoHolder[], endTime: Date): Activity[] {
  const activities = holders.flatMap((holder) =>
    ACTIVITY_KINDS.flatMap((kind) => planHabit(holder, kind, endTime)),
  );
  return sortBy(activities, ['time']);
}
