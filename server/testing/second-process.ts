import { startWithStandIns } from './start-with-stand-ins.ts';

// The entry point of the second server process in a race test. Its clock stands still.
const [databaseUrl, now] = process.argv.slice(2);
const server = await startWithStandIns({ databaseUrl, clock: { now: () => new Date(now) } });
process.once('disconnect', () => server.stop());
process.send(server.url);
