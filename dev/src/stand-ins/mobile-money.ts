import type { Database } from '@fuel-card/server/platform/database/connection';
import type {
  CollectRequest,
  GatewayOperator,
  MobileMoneyGateway,
  NextAction,
  OperatorCapabilities,
} from '@fuel-card/server/ports/mobile-money-gateway';
import {
  createSignedCallback,
  parseSignedCallback,
  type CallbackEvent,
} from './webhook-signature.ts';

/** A line of the gateway's own books. */
export interface Collection {
  reference: string;
  operatorName: string;
  phone: string;
  amount: number;
  currency: string;
  status: 'pending' | 'succeeded' | 'failed';
}

/** `hang` records the collection and never answers. */
export type CollectBehavior = 'accept' | 'refuse' | 'hang';

export interface MobileMoneyStandIn extends MobileMoneyGateway {
  collectBehavior: CollectBehavior;
  /** Records the payer's answer, and returns the callback to send. Undefined if it is unknown. */
  settleCollection: (
    reference: string,
    outcome: { status: 'succeeded' | 'failed'; amount?: number },
  ) => Promise<CallbackEvent | undefined>;
  /** Sends a signed callback, and returns the HTTP status of the server's answer. */
  sendCallback: (event: CallbackEvent) => Promise<number>;
  findCollection: (reference: string) => Promise<Collection | undefined>;
  /** Newest first. */
  listCollections: (maxCount: number) => Promise<Collection[]>;
}

/** An operator's `code` picks its flow: `prompt`, `ussd`, `redirect`, `otp` or `unsigned`. */
function getCapabilities({ code }: GatewayOperator): OperatorCapabilities {
  return {
    amountStep: 1,
    requiresOtp: code === 'otp',
    otpUssdCode: code === 'otp' ? '*155*4#' : undefined,
    signsCallbacks: code !== 'unsigned',
    isCollectIdempotent: true,
  };
}

function getNextAction({ operator, reference }: CollectRequest, serverUrl: string): NextAction {
  if (operator.code === 'ussd') return { type: 'ussd', ussdCode: '*155#' };
  if (operator.code !== 'redirect') return { type: 'prompt' };
  return { type: 'redirect', url: `${serverUrl}/dev/checkout/${reference}` };
}

function toEvent({ reference, status, amount, currency }: Collection): CallbackEvent {
  const operatorTransactionId = `MM${reference.slice(-12).toUpperCase()}`;
  return { reference, status, amount, currency, operatorTransactionId };
}

export function createMobileMoneyStandIn(
  database: Database,
  getServerUrl: () => string,
): MobileMoneyStandIn {
  const standIn: MobileMoneyStandIn = {
    collectBehavior: 'accept',
    capabilities: getCapabilities,
    parseWebhook: parseSignedCallback,
    async collect(request) {
      const { reference, operator, phone, amount, currency } = request;
      const behavior = standIn.collectBehavior;
      if (behavior === 'refuse') return { reference, status: 'refused', reason: 'PAYER_NOT_FOUND' };
      await database('standIns.collections')
        .insert({
          reference,
          operatorName: operator.name,
          phone,
          amount,
          currency,
          status: 'pending',
        })
        .onConflict('reference')
        .ignore();
      if (behavior === 'hang') return new Promise(() => undefined);
      return { reference, status: 'pending', nextAction: getNextAction(request, getServerUrl()) };
    },
    async getStatus(reference) {
      const collection = await standIn.findCollection(reference);
      return collection ? toEvent(collection) : { status: 'not_found' };
    },
    async settleCollection(reference, { status, amount }) {
      const [collection] = await database<Collection>('standIns.collections')
        .where({ reference })
        .update({ status, amount }, '*');
      return collection && toEvent(collection);
    },
    async sendCallback(event) {
      const response = await fetch(
        `${getServerUrl()}/webhooks/mobile-money`,
        createSignedCallback(event),
      );
      await response.arrayBuffer();
      return response.status;
    },
    findCollection: (reference) =>
      database<Collection>('standIns.collections').where({ reference }).first(),
    listCollections: (maxCount) =>
      database<Collection>('standIns.collections').orderBy('sequence', 'desc').limit(maxCount),
  };
  return standIn;
}
