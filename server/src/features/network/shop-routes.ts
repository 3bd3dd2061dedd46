import { ORDER_STATUSES } from '@fuel-card/domain/shop';
import Joi from 'joi';
import { adminAccess, supportAccess } from '../../access/staff-access.ts';
import { createPageQuerySchema, readPage } from '../../http/read-page.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { uuidSchema } from '../../http/schemas.ts';
import { createApprovalRoutes } from '../../wallet/approvals/approval-routes.ts';
import { changeStock, MAX_STOCK } from './change-stock.ts';
import type { ShopAdminApi, ShopItem } from './contract.ts';
import { listOrders, markOrderReadyAsStaff, orderCancellationKind } from './orders.ts';
import { createRecord, readRecord, updateRecord, type RecordType } from './records.ts';
import { requireFields, shopItemSchemas } from './schemas.ts';

const shopItemType: RecordType<ShopItem> = {
  tableName: 'shopItems',
  logPrefix: 'shop_item',
  select: (database) =>
    database('shopItems')
      .select('id', 'name', 'priceUv', 'stock', 'active')
      .select(database.raw(`nullif(image_url, '') as image_url`)),
  toColumns: (item) => ({ ...item, imageUrl: item.imageUrl ?? '' }),
};

const stockSchema = Joi.number().integer().min(0).max(MAX_STOCK);

export const shopRoutes: Routes<ShopAdminApi> = {
  'GET /staff/shop-items': defineRoute({
    summary: 'List the shop items, hidden ones included',
    access: adminAccess,
    query: createPageQuerySchema(['name', 'priceUv', 'stock', 'active']),
    handle: ({ query }, { database }) =>
      readPage<ShopItem>(database, shopItemType.select(database), query, {
        searchFields: ['name'],
      }),
  }),

  'GET /staff/shop-items/:id': defineRoute({
    summary: 'Read a shop item',
    access: adminAccess,
    handle: ({ params }, { database }) => readRecord(shopItemType, params.id, database),
  }),

  'POST /staff/shop-items': defineRoute({
    summary: 'Create a shop item',
    access: adminAccess,
    body: { ...requireFields({ ...shopItemSchemas, stock: stockSchema }), id: uuidSchema },
    handle: ({ caller, body: { id, ...fields } }, services) =>
      createRecord(shopItemType, { staffId: caller.id, id, fields }, services),
  }),

  'PATCH /staff/shop-items/:id': defineRoute({
    summary: 'Change some fields of a shop item, other than its stock',
    access: adminAccess,
    body: shopItemSchemas,
    handle: ({ caller, params, body }, services) =>
      updateRecord(shopItemType, { staffId: caller.id, id: params.id, changes: body }, services),
  }),

  'POST /staff/shop-items/:id/stock-changes': defineRoute({
    summary: "Add to or remove from a shop item's stock",
    access: adminAccess,
    idempotent: true,
    body: { quantityChange: stockSchema.min(-MAX_STOCK).invalid(0).required() },
    handle: ({ caller, params, body, key }, { runner }) =>
      runner.run(changeStock(caller.id, params.id, body.quantityChange), key),
  }),

  'GET /staff/orders': defineRoute({
    summary: 'List the shop orders',
    access: supportAccess,
    query: {
      ...createPageQuerySchema(['sequence'], 'DESC'),
      status: Joi.string().valid(...ORDER_STATUSES),
    },
    handle: ({ query }, { database }) => listOrders(database, query),
  }),

  'POST /staff/orders/:id/ready': defineRoute({
    summary: 'Mark an order as ready, and alert its holder',
    access: supportAccess,
    async handle({ caller, params }, services) {
      await markOrderReadyAsStaff(caller.id, params.id, services);
      return {};
    },
  }),

  ...createApprovalRoutes(orderCancellationKind),
};
