import { randomUUIDv7 } from 'node:crypto';
import { MAX_REASON_LENGTH, MAX_REFERENCE_LENGTH } from '@fuel-card/domain/books';
import { RefusalError } from '@fuel-card/domain/refusal';
import Joi from 'joi';
import { financeAccess, type StaffCaller } from '../../access/staff-access.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { createTextSchema } from '../../http/schemas.ts';
import { reportProblem } from '../../http/validate.ts';
import { approvalsTable } from '../../tables/approvals.ts';
import type { ApprovalKind } from './approval-kind.ts';
import type {
  ApprovalApi,
  ApprovalDetails,
  ApprovalKindName,
  ApproveEndpoint,
  RequestEndpoint,
} from './contract.ts';
import { grantApproval } from './decide-approval.ts';
import { getReferenceKey, requestApproval, simulateOperation } from './request-approval.ts';

export const reasonSchema = createTextSchema(MAX_REASON_LENGTH).required();

const referenceSchema = createTextSchema(MAX_REFERENCE_LENGTH)
  .custom((text: string, helpers) =>
    getReferenceKey(text) ? text : reportProblem(helpers, 'empty'),
  )
  .required();

/** The routes by which one person asks for a kind of movement, and another approves it. */
export function createApprovalRoutes<Name extends ApprovalKindName>(
  kind: ApprovalKind<Name>,
): Routes<ApprovalApi<Name>> {
  const requestRoute = defineRoute<RequestEndpoint<object>, StaffCaller>({
    summary: `Ask to ${kind.summary}`,
    access: kind.requesterAccess,
    body: {
      reason: reasonSchema,
      reference: referenceSchema,
      details: Joi.object(kind.detailSchemas).required(),
    },
    async handle({ caller, body }, services) {
      const request = { ...body, id: randomUUIDv7(), kind: kind.name, requestedBy: caller.id };
      const details = body.details as ApprovalDetails[Name];
      const operation = await kind.createOperation(details, request, services);
      const effect = await services.runner.run(simulateOperation(operation));
      await services.runner.run(requestApproval(request, effect));
      return { id: request.id, amountUv: effect.amountUv };
    },
  });

  const approveRoute = defineRoute<ApproveEndpoint, StaffCaller>({
    summary: `Approve another person's request to ${kind.summary}`,
    access: financeAccess,
    async handle({ caller, params }, services) {
      const approval = await services.loader.findRow(approvalsTable.byId, params.id);
      if (approval?.kind !== kind.name) throw new RefusalError({ code: 'not_found' });
      const details = approval.details as ApprovalDetails[Name];
      const operation = await kind.createOperation(details, approval, services);
      await services.runner.run(grantApproval(approval.id, caller.id, operation));
      return {};
    },
  });

  return {
    [`POST /staff/approvals/${kind.name}`]: requestRoute,
    [`POST /staff/approvals/${kind.name}/:id/approve`]: approveRoute,
  } as Routes<ApprovalApi<Name>>;
}
