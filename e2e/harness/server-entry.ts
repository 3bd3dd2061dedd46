import { startDevServer } from '@fuel-card/dev/start-dev-server';

// The entry point of a worker's server process. It ends with its parent.
const server = await startDevServer(JSON.parse(process.argv[2]));
process.once('disconnect', () => process.exit());
process.send(server.url);
