import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { collectDefaultMetrics, Counter, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  operationCount: Counter<'operation' | 'outcome'>;
  refusalCount: Counter<'route' | 'code'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  return {
    registry,
    operationCount: new Counter({
      name: 'fuel_card_operations_total',
      help: 'Operations that the runner finished, by outcome: done, refused, replaced or error',
      labelNames: ['operation', 'outcome'],
      registers: [registry],
    }),
    refusalCount: new Counter({
      name: 'fuel_card_refusals_total',
      help: 'Requests that got a problem document, by its code',
      labelNames: ['route', 'code'],
      registers: [registry],
    }),
  };
}

/** A listener of its own, so that the public port never serves the metrics. */
export async function serveMetrics(
  { registry }: Metrics,
  host: string,
  port: number,
): Promise<Server> {
  collectDefaultMetrics({ register: registry });
  const app = new Hono().get('/metrics', async (context) =>
    context.body(await registry.metrics(), 200, { 'content-type': registry.contentType }),
  );
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(port, host), 'listening');
  return server;
}
