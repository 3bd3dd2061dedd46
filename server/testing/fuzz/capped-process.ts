import { startWithStandIns } from '../start-with-stand-ins.ts';

// The entry point of the fuzzed server. It answers any message with the errors that it has logged.
const { DATABASE_URL: databaseUrl, NOW: now } = process.env;
const { url, logLines } = await startWithStandIns({
  databaseUrl,
  clock: { now: () => new Date(now) },
});
process.on('message', () => {
  process.send(logLines.splice(0).filter((line) => line.includes('"error":')));
});
process.once('disconnect', () => process.exit());
process.send(url);
