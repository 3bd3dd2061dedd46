import { adminAccess, staffAccess } from '../../access/staff-access.ts';
import { createPageQuerySchema, readPage } from '../../http/read-page.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { uuidSchema } from '../../http/schemas.ts';
import { CEILINGS_ID, type CeilingsRow } from '../../tables/ceilings.ts';
import { POINTS_RULE_ID, type PointsRuleRow } from '../../tables/points-rule.ts';
import type { Operator, RateAdminApi } from './contract.ts';
import { createRecord, readRecord, updateRecord, type RecordType } from './records.ts';
import { ceilingSchemas, operatorSchemas, pointsRuleSchemas, requireFields } from './schemas.ts';

const operatorType: RecordType<Operator> = {
  tableName: 'mobileMoneyOperators',
  logPrefix: 'operator',
  select: (database) =>
    database('mobileMoneyOperators').select('id', ...Object.keys(operatorSchemas)),
};

const pointsRuleType: RecordType<PointsRuleRow> = {
  tableName: 'pointsRule',
  logPrefix: 'points_rule',
  select: (database) => database('pointsRule'),
};

const ceilingsType: RecordType<CeilingsRow> = {
  tableName: 'ceilings',
  logPrefix: 'ceilings',
  select: (database) => database('ceilings'),
};

/** The id of a table's only row is not part of the API. */
function omitId<Row extends { id: string }>({ id, ...fields }: Row): Omit<Row, 'id'> {
  return fields;
}

export const rateRoutes: Routes<RateAdminApi> = {
  'GET /staff/operators': defineRoute({
    summary: 'List the Mobile Money operators, inactive ones included',
    access: staffAccess,
    query: createPageQuerySchema(['name', 'ratePercent', 'minAmount', 'maxAmount', 'active']),
    handle: ({ query }, { database }) =>
      readPage<Operator>(database, operatorType.select(database), query, {
        searchFields: ['name'],
      }),
  }),

  'GET /staff/operators/:id': defineRoute({
    summary: 'Read an operator',
    access: staffAccess,
    handle: ({ params }, { database }) => readRecord(operatorType, params.id, database),
  }),

  'POST /staff/operators': defineRoute({
    summary: 'Create an operator',
    access: adminAccess,
    body: { ...requireFields(operatorSchemas), id: uuidSchema },
    handle: ({ caller, body: { id, ...fields } }, services) =>
      createRecord(operatorType, { staffId: caller.id, id, fields }, services),
  }),

  'PATCH /staff/operators/:id': defineRoute({
    summary: 'Change some fields of an operator',
    access: adminAccess,
    body: operatorSchemas,
    handle: ({ caller, params, body }, services) =>
      updateRecord(operatorType, { staffId: caller.id, id: params.id, changes: body }, services),
  }),

  'GET /staff/points-rule': defineRoute({
    summary: 'Read the points rule',
    access: adminAccess,
    handle: (_, { database }) => readRecord(pointsRuleType, POINTS_RULE_ID, database).then(omitId),
  }),

  'PUT /staff/points-rule': defineRoute({
    summary: 'Set the points rule',
    access: adminAccess,
    body: pointsRuleSchemas,
    handle: ({ caller, body: changes }, services) =>
      updateRecord(
        pointsRuleType,
        { staffId: caller.id, id: POINTS_RULE_ID, changes },
        services,
      ).then(omitId),
  }),

  'GET /staff/ceilings': defineRoute({
    summary: 'Read the ceilings on each card',
    access: adminAccess,
    handle: (_, { database }) => readRecord(ceilingsType, CEILINGS_ID, database).then(omitId),
  }),

  'PUT /staff/ceilings': defineRoute({
    summary: 'Set or lift the ceilings on each card',
    access: adminAccess,
    body: ceilingSchemas,
    handle: ({ caller, body: changes }, services) =>
      updateRecord(ceilingsType, { staffId: caller.id, id: CEILINGS_ID, changes }, services).then(
        omitId,
      ),
  }),
};
