import type { WakeListener } from './wake-channel.ts';

interface LongPoll<State> {
  topic: string;
  waitSeconds: number;
  readState: () => Promise<State>;
  hasChanged: (state: State) => boolean;
}

/** Returns the state once it has changed, the wait is over or the server is stopping. */
export async function waitForChange<State>(
  listener: WakeListener,
  { topic, waitSeconds, readState, hasChanged }: LongPoll<State>,
): Promise<State> {
  let nextWake = Promise.withResolvers<undefined>();
  let hasTimedOut = waitSeconds === 0;
  // Subscribing before the first read leaves no gap in which a commit could be missed.
  const unsubscribe = listener.subscribe(topic, () => nextWake.resolve(undefined));
  const timer = setTimeout(() => {
    hasTimedOut = true;
    nextWake.resolve(undefined);
  }, waitSeconds * 1000);
  try {
    for (;;) {
      const state = await readState();
      if (hasChanged(state) || hasTimedOut || listener.isStopped()) return state;
      await nextWake.promise;
      nextWake = Promise.withResolvers();
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
