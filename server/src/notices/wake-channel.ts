import { EventEmitter } from 'node:events';
import { chunk } from 'es-toolkit';
import pg from 'pg';
import { queryRows, type Database } from '../platform/database/connection.ts';
import { SOCKET_OPTIONS } from '../platform/database/socket-options.ts';
import type { Query } from '../platform/database/write-rows.ts';
import type { Logger } from '../platform/logger.ts';

const CHANNEL = 'wake';
// A NOTIFY payload holds under 8,000 bytes, and a topic is a 36-byte UUID.
const TOPICS_PER_PAYLOAD = 200;
const RECONNECT_DELAY_MS = 500;

export interface WakeListener {
  /** Returns the function that unsubscribes. `onWake` may also be called with nothing changed. */
  subscribe: (topic: string, onWake: () => void) => () => void;
  isStopped: () => boolean;
  stop: () => Promise<void>;
}

export function createWakeQuery(topics: string[]): Query {
  const payloads = chunk(topics, TOPICS_PER_PAYLOAD).map((payloadTopics) => payloadTopics.join());
  return { sql: `select pg_notify('${CHANNEL}', unnest(?::text[]))`, bindings: [payloads] };
}

/** PostgreSQL delivers the topics only if `transaction` commits. */
export async function publishWakeTopics(transaction: Database, topics: string[]): Promise<void> {
  const { sql, bindings } = createWakeQuery(topics);
  if (topics.length > 0) await queryRows(transaction, sql, bindings);
}

export async function startWakeListener(
  databaseUrl: string,
  logger: Logger,
): Promise<WakeListener> {
  const subscribers = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function wakeAll(): void {
    for (const topic of subscribers.eventNames()) subscribers.emit(topic);
  }

  async function connectClient(): Promise<void> {
    const newClient = new pg.Client({ ...SOCKET_OPTIONS, connectionString: databaseUrl });
    client = newClient;
    newClient.on('notification', ({ payload = '' }) => {
      for (const topic of payload.split(',')) subscribers.emit(topic);
    });
    newClient.on('error', (error) => logger.warn({ error }, 'wake listener disconnected'));
    newClient.once('end', () => {
      if (!isStopped) reconnectTimer = setTimeout(() => void connectClient(), RECONNECT_DELAY_MS);
    });
    try {
      await newClient.connect();
      await newClient.query(`listen ${CHANNEL}`);
      // Notifications sent while disconnected are lost, so every waiter reads again.
      wakeAll();
    } catch (error) {
      logger.warn({ error }, 'wake listener failed to connect');
      await newClient.end();
    }
  }

  await connectClient();
  return {
    subscribe(topic, onWake) {
      subscribers.on(topic, onWake);
      return () => subscribers.off(topic, onWake);
    },
    isStopped: () => isStopped,
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      wakeAll();
      await client.end();
    },
  };
}
