import type { OperationOutcome } from '@fuel-card/client/operation-client';
import { calculateTotalUv } from '@fuel-card/domain/shop';
import type { Transaction } from '@fuel-card/domain/transaction';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { DebitSequence } from '../../wallet/debit-sequence.tsx';
import type { Station } from '../../wallet/stations/station.ts';
import type { SubmitOptions } from '../../wallet/use-operation.ts';
import { formatOrderLine } from './order-appearance.ts';
import { useStrings } from './strings.ts';
import type { CartItem } from './use-cart.ts';

export type PickupStation = Pick<Station, 'id' | 'name' | 'city'>;

/** A copy of the cart, which outlives it while the receipt is shown. */
export interface Checkout {
  items: CartItem[];
  station: PickupStation;
}

interface CheckoutConfirmationProps extends Checkout {
  /** Called before the receipt, so that closing the app there cannot leave a paid cart behind. */
  onPaid: () => void;
  onClose: () => void;
}

export function CheckoutConfirmation({
  items,
  station,
  onPaid,
  onClose,
}: CheckoutConfirmationProps): ReactElement {
  const t = useStrings();
  const { formatUv } = useFormatters();
  const { operations } = useHolder();
  const totalUv = calculateTotalUv(items);

  async function placeOrder(
    pin: string,
    options: SubmitOptions,
  ): Promise<OperationOutcome<Transaction>> {
    const lines = items.map(({ id, qty }) => ({ itemId: id, qty }));
    const body = { items: lines, totalUv, pickupStationId: station.id, pin };
    const outcome = await operations.submit('POST /orders', { body }, options);
    if (outcome.outcome === 'done') onPaid();
    return outcome;
  }

  return (
    <DebitSequence
      title={t('confirmTitle')}
      amountUv={totalUv}
      details={[
        ...items.map((item) => ({
          label: formatOrderLine(item),
          value: formatUv(item.qty * item.priceUv),
        })),
        { label: t('pickupStation'), value: station.name },
      ]}
      submit={placeOrder}
      describeRefusal={({ reason }) =>
        reason === 'station_inactive' ? t('stationInactive') : undefined
      }
      onDone={({ id }) => router.replace(`/orders/${id}`)}
      onClose={onClose}
    />
  );
}
