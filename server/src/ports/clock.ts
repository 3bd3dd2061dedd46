/** Every deadline and quota is compared with this, never with the database's or a phone's clock. */
export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };
