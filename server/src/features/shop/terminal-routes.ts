import { terminalAccess } from '../../access/terminal-access.ts';
import { sequenceCursorSchema } from '../../http/cursor-page.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { typedCodeSchema } from '../../http/schemas.ts';
import { markOrderReady } from '../../wallet/mark-order-ready.ts';
import { collectOrder } from './collect-order.ts';
import type { TerminalShopApi } from './contract.ts';
import { getStationOrder, listStationOrders, toOrderSummary } from './read-orders.ts';

export const terminalRoutes: Routes<TerminalShopApi> = {
  'GET /terminal/orders': defineRoute({
    summary: "List the station's open orders, oldest first",
    access: terminalAccess,
    query: { cursor: sequenceCursorSchema },
    handle: ({ caller, query }, services) =>
      listStationOrders(caller.terminal.stationId, query.cursor, services),
  }),

  'POST /terminal/orders/:id/ready': defineRoute({
    summary: 'Tell the holder that an order can be collected',
    access: terminalAccess,
    async handle({ caller, params }, services) {
      const order = await getStationOrder(params.id, caller.terminal.stationId, services);
      return toOrderSummary(await services.runner.run(markOrderReady(order)));
    },
  }),

  'POST /terminal/orders/:id/collect': defineRoute({
    summary: "Hand an order over against the holder's pickup code",
    access: terminalAccess,
    idempotent: true,
    body: { code: typedCodeSchema.required() },
    async handle({ caller, params, body, key }, services) {
      const order = await getStationOrder(params.id, caller.terminal.stationId, services);
      return services.runner.run(collectOrder(order, body.code, services.config), key);
    },
  }),
};
