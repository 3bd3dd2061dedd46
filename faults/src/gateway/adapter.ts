import { parseSignedCallback } from '@fuel-card/dev/stand-ins/webhook-signature';
import type { MobileMoneyGateway } from '@fuel-card/server/ports/mobile-money-gateway';

/** The code of an operator whose callbacks anyone can forge. */
export const UNSIGNED_OPERATOR_CODE = 'unsigned';

/** The servers' client of the rig's gateway. */
export function createGatewayAdapter(gatewayUrl: string): MobileMoneyGateway {
  async function callGateway<Result>(reference: string, init?: RequestInit): Promise<Result> {
    const response = await fetch(`${gatewayUrl}/${reference}`, init);
    return (await response.json()) as Result;
  }

  return {
    capabilities: ({ code }) => ({
      amountStep: 1,
      requiresOtp: false,
      signsCallbacks: code !== UNSIGNED_OPERATOR_CODE,
      isCollectIdempotent: false,
    }),
    collect: (request) =>
      callGateway(request.reference, { method: 'POST', body: JSON.stringify(request) }),
    getStatus: (reference) => callGateway(reference),
    parseWebhook: parseSignedCallback,
  };
}
