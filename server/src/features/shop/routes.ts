import { MAX_CART_LINES, MAX_LINE_QUANTITY } from '@fuel-card/domain/shop';
import Joi from 'joi';
import { holderAccess } from '../../access/holder-access.ts';
import { createPinAttempt } from '../../card/pin.ts';
import type { Feature } from '../../feature.ts';
import { sequenceCursorSchema } from '../../http/cursor-page.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { amountSchema, pinSchema, uuidSchema } from '../../http/schemas.ts';
import type { ShopItemRow } from '../../tables/shop-items.ts';
import { cancelOrder } from '../../wallet/cancel-order.ts';
import { shopAuditChecks } from './audit-checks.ts';
import type { ShopApi } from './contract.ts';
import { placeOrder } from './place-order.ts';
import { getHolderOrder, listHolderOrders } from './read-orders.ts';
import { terminalRoutes } from './terminal-routes.ts';

const MAX_LISTED_ITEMS = 500;

const cartLineSchema = Joi.object({
  itemId: uuidSchema.required(),
  qty: Joi.number().integer().min(1).max(MAX_LINE_QUANTITY).required(),
});

const holderRoutes: Routes<ShopApi> = {
  'GET /shop/items': defineRoute({
    summary: 'List the items on sale, with their prices and stock, the sold-out ones last',
    access: holderAccess,
    async handle(_, { database }) {
      const items = await database<ShopItemRow>('shopItems')
        .select('id', 'name', 'priceUv', 'stock', 'imageUrl')
        .where({ active: true })
        .orderByRaw('stock = 0, name, id')
        .limit(MAX_LISTED_ITEMS);
      return { items };
    },
  }),

  'POST /orders': defineRoute({
    summary: 'Pay for a cart, to be collected at a station',
    access: holderAccess,
    idempotent: true,
    body: {
      items: Joi.array()
        .items(cartLineSchema)
        .min(1)
        .max(MAX_CART_LINES)
        .unique('itemId')
        .required(),
      totalUv: amountSchema.required(),
      pickupStationId: uuidSchema.required(),
      pin: pinSchema.required(),
    },
    handle: ({ caller, body, key }, { runner, config }) =>
      runner.run(placeOrder(caller.cardId, body, createPinAttempt(body.pin, caller, config)), key),
  }),

  'GET /orders': defineRoute({
    summary: "List the holder's orders, newest first",
    access: holderAccess,
    query: { cursor: sequenceCursorSchema },
    handle: ({ caller, query }, services) =>
      listHolderOrders(caller.cardId, query.cursor, services),
  }),

  'GET /orders/:id': defineRoute({
    summary: 'Read an order, with its pickup code',
    access: holderAccess,
    handle: ({ caller, params }, services) => getHolderOrder(params.id, caller.cardId, services),
  }),

  'POST /orders/:id/cancel': defineRoute({
    summary: 'Cancel an order that has not been collected, and refund it',
    access: holderAccess,
    idempotent: true,
    async handle({ caller: { cardId }, params, key }, services) {
      const { id, items } = await getHolderOrder(params.id, cardId, services);
      return services.runner.run(cancelOrder({ id, cardId, items }), key);
    },
  }),
};

export const shopFeature: Feature = {
  routes: { ...holderRoutes, ...terminalRoutes },
  auditChecks: shopAuditChecks,
};
