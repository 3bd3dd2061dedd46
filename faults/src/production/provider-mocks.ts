import { createHmac, randomUUID } from 'node:crypto';
import { startJsonServer } from '../network/loopback.ts';
import type { Scope } from '../scope.ts';

interface Payment {
  id: string;
  amount: string;
  status: string;
}

/** The two HTTP APIs that the example in docs/providers.md calls. */
export interface ProviderMocks {
  /** The example's environment variables. */
  settings: Record<string, string>;
  smsTexts: string[];
  /** Completes a payment, and returns its signed callback. */
  completePayment: (reference: string) => RequestInit;
}

export async function startProviderMocks(scope: Scope): Promise<ProviderMocks> {
  const [apiKey, webhookSecret] = [randomUUID(), randomUUID()];
  const smsTexts: string[] = [];
  const payments = new Map<string, Payment>();

  const url = await startJsonServer(scope, ({ url: path = '', headers }, body) => {
    if (headers.authorization !== `Bearer ${apiKey}`) throw new Error('Invalid API key');
    if (path === '/messages') {
      smsTexts.push((body as { text: string }).text);
      return { id: randomUUID(), status: 'QUEUED' };
    }
    if (path === '/payments') {
      const payment = { ...(body as Payment), status: 'ACCEPTED' };
      payments.set(payment.id, payment);
      return payment;
    }
    return payments.get(path.replace('/payments/', ''));
  });

  return {
    settings: {
      SMS_URL: url,
      SMS_KEY: apiKey,
      GATEWAY_URL: url,
      GATEWAY_KEY: apiKey,
      GATEWAY_WEBHOOK_SECRET: webhookSecret,
    },
    smsTexts,
    completePayment(reference) {
      const payment = payments.get(reference);
      if (!payment) throw new Error(`The gateway has no payment ${reference}`);
      Object.assign(payment, { status: 'COMPLETED', amount: `${payment.amount}.00` });
      const body = JSON.stringify(payment);
      const signature = createHmac('sha256', webhookSecret).update(body).digest('hex');
      return { method: 'POST', headers: { 'x-signature': signature }, body };
    },
  };
}
