import type { Refusal } from '@fuel-card/domain/refusal';
import type { Transaction } from '@fuel-card/domain/transaction';

/** `result` and `refusal` are what the operation's own route answered, or would have. */
export type Resolution =
  | { outcome: 'done'; result: unknown; transaction?: Transaction }
  | { outcome: 'refused'; refusal: Refusal; transaction?: Transaction }
  | { outcome: 'cancelled' };

export interface OperationsApi {
  'POST /operations/:key/resolve': { params: { key: string }; response: Resolution };
}
