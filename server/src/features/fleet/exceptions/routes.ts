import { RefusalError } from '@fuel-card/domain/refusal';
import { holderAccess } from '../../../access/holder-access.ts';
import { createPinAttempt } from '../../../card/pin.ts';
import { defineRoute, type Routes } from '../../../http/route.ts';
import { pinSchema, waitSchema } from '../../../http/schemas.ts';
import { waitForChange } from '../../../notices/long-poll.ts';
import type { Services } from '../../../services.ts';
import { driverExceptionsTable } from '../../../tables/driver-exceptions.ts';
import { getRequestedRow } from '../../../wallet/requested-row.ts';
import type { ExceptionsApi } from '../contract.ts';
import { getDriverOfHolder, getOwnedDriver } from '../look-ups.ts';
import { allowException, denyException } from './answer-exception.ts';
import { getExceptionStatus, toDriverException, type ExceptionWithDriver } from './exception.ts';
import { requestException } from './request-exception.ts';

async function getExceptionOfHolder(
  exceptionId: string,
  cardId: string,
  services: Services,
): Promise<ExceptionWithDriver> {
  const exception = await getRequestedRow(services.loader, driverExceptionsTable, exceptionId);
  return { exception, driver: await getDriverOfHolder(exception.driverId, cardId, services) };
}

async function getOwnedException(
  exceptionId: string,
  cardId: string,
  services: Services,
): Promise<ExceptionWithDriver> {
  const exception = await services.loader.findRow(driverExceptionsTable.byId, exceptionId);
  if (!exception || exception.status === 'offered') throw new RefusalError({ code: 'not_found' });
  return { exception, driver: await getOwnedDriver(exception.driverId, cardId, services) };
}

export const exceptionRoutes: Routes<ExceptionsApi> = {
  'POST /driver-exceptions/:id/request': defineRoute({
    summary: 'Ask the owner to allow a sale that a rule refused',
    access: holderAccess,
    async handle({ caller, params }, services) {
      const rows = await getExceptionOfHolder(params.id, caller.cardId, services);
      return services.runner.run(requestException(rows));
    },
  }),

  'GET /driver-exceptions/:id': defineRoute({
    summary: "Read the owner's answer, as soon as it is given",
    access: holderAccess,
    query: { wait: waitSchema },
    async handle({ caller, params, query: { wait = 0 } }, services) {
      const { clock } = services;
      const rows = await waitForChange(services.wakeListener, {
        topic: params.id,
        waitSeconds: wait,
        readState: () => getExceptionOfHolder(params.id, caller.cardId, services),
        hasChanged: ({ exception }) => getExceptionStatus(exception, clock.now()) !== 'requested',
      });
      return toDriverException(rows.exception, clock.now());
    },
  }),

  'GET /fleet/exceptions/:id': defineRoute({
    summary: "Read a driver's request for an exception",
    access: holderAccess,
    async handle({ caller, params }, services) {
      const { exception, driver } = await getOwnedException(params.id, caller.cardId, services);
      return { ...toDriverException(exception, services.clock.now()), driverName: driver.name };
    },
  }),

  'POST /fleet/exceptions/:id/allow': defineRoute({
    summary: 'Allow one new sale of the refused amount',
    access: holderAccess,
    body: { pin: pinSchema.required() },
    async handle({ caller, params, body }, services) {
      const rows = await getOwnedException(params.id, caller.cardId, services);
      const pinAttempt = createPinAttempt(body.pin, caller, services.config);
      const exception = await services.runner.run(allowException(rows, pinAttempt));
      return { ...exception, driverName: rows.driver.name };
    },
  }),

  'POST /fleet/exceptions/:id/deny': defineRoute({
    summary: 'Deny an exception',
    access: holderAccess,
    async handle({ caller, params }, services) {
      const rows = await getOwnedException(params.id, caller.cardId, services);
      return { ...(await services.runner.run(denyException(rows))), driverName: rows.driver.name };
    },
  }),
};
