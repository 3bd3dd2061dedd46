import { getMonthPeriod } from '@fuel-card/domain/period';
import { requireSuccess } from '../http-client.ts';

const HOLDER_PATHS = [
  '/home',
  '/transactions',
  '/consumption',
  '/notices',
  '/points',
  '/passes',
  '/orders',
  '/refunds',
  '/devices',
  '/vehicles',
  '/driver-cards',
  '/recipients/recent',
];
const CATALOGUE_PATHS = ['/network', '/stations', '/operators', '/shop/items'];
const TERMINAL_RESOURCES = ['station', 'attendants', 'shifts', 'sales', 'orders'];
const STAFF_RESOURCES = [
  'approvals',
  'attendants',
  'log',
  'members',
  'operators',
  'orders',
  'recovery-requests',
  'refunds',
  'review-items',
  'shop-items',
  'statements',
  'stations',
  'terminals',
  'top-up-reports',
];
const ONE_PAGE = 'perPage=500';

/** The body that `GET path` answers. The pages of a list are joined, and their cursors dropped. */
export async function readAnswer(client, path, cursor?) {
  const query = cursor ? `${path.includes('?') ? '&' : '?'}cursor=${cursor}` : '';
  const { nextCursor, ...body } = await requireSuccess(client.get(path + query));
  if (!nextCursor) return body;
  const { items } = await readAnswer(client, path, nextCursor);
  return { ...body, items: [...body.items, ...items] };
}

async function listPathsByCaller({ server: { database }, holder, owner, terminal }) {
  const listIds = (tableName, filter = {}) => database(tableName).where(filter).pluck('id');
  const months = await database('transactions').distinct().pluck('month');
  const otherCardIds = await listIds('cards').whereNotIn('id', [holder.cardId, owner.cardId]);
  const corrections = await database('saleCorrections').distinct('requestId');
  const listFleetPaths = async ({ cardId }) => [
    ...(await listIds('vehicles', { cardId, removedAt: null })).map((id) => `/vehicles/${id}`),
    ...(await listIds('refuels', { cardId })).map((id) => `/refuels/${id}`),
  ];

  return {
    holder: [...HOLDER_PATHS, ...CATALOGUE_PATHS, ...(await listFleetPaths(holder))],
    owner: [
      ...HOLDER_PATHS,
      ...(await listFleetPaths(owner)),
      ...months.map((month) => `/fleet/overview?month=${month}`),
      ...(await listIds('drivers')).map((id) => `/fleet/drivers/${id}`),
      ...(await listIds('driverExceptions').whereNot({ status: 'offered' })).map(
        (id) => `/fleet/exceptions/${id}`,
      ),
    ],
    driver: HOLDER_PATHS,
    terminal: [
      ...TERMINAL_RESOURCES.map((resource) => `/terminal/${resource}`),
      ...corrections.map(({ requestId }) => `/terminal/sales/${requestId}`),
      ...(await listIds('shifts', { stationId: terminal.stationId })).map(
        (id) => `/terminal/shifts/${id}`,
      ),
    ],
    admin: [
      // Opening a holder or a top-up is logged, so these come before the log.
      ...(await listIds('cards')).map((id) => `/staff/holders/${id}`),
      ...otherCardIds.map((id) => `/staff/holder-transactions?cardId=${id}&${ONE_PAGE}`),
      ...(await listIds('topUps')).map((id) => `/staff/top-ups/${id}`),
      ...STAFF_RESOURCES.map((resource) => `/staff/${resource}?${ONE_PAGE}`),
      ...(await listIds('operatorStatements')).map(
        (id) => `/staff/statement-lines?statementId=${id}&${ONE_PAGE}`,
      ),
      ...months.flatMap((month) => [
        `/staff/dashboard?month=${month}`,
        `/staff/trial-balance?month=${month}`,
        `/staff/station-dues?${new URLSearchParams(getMonthPeriod(month))}`,
      ]),
      '/staff/points-rule',
      '/staff/ceilings',
    ],
  };
}

/** `{ token, answers }` for each caller. `answers` is keyed by path. */
export async function recordCallers(context) {
  const callers = {};
  for (const [callerName, paths] of Object.entries(await listPathsByCaller(context))) {
    const client = context[callerName];
    const answers = {};
    for (const path of paths) answers[path] = await readAnswer(client, path);
    callers[callerName] = { token: client.token, answers };
  }
  return callers;
}
