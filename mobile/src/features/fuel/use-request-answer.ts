import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import { useMutation } from '@tanstack/react-query';
import { useHolder } from '../../platform/holder.ts';
import { useLanguage } from '../../platform/i18n.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import type { Detail } from '../../ui/detail-rows.tsx';
import { useCompanyPayment } from '../../wallet/company-payment.ts';
import type { DescribeRefusal } from '../../wallet/error-messages.ts';
import { useTransactionStrings } from '../../wallet/transaction-strings.ts';
import { useStrings } from './strings.ts';

const UNPAID_STATUSES = ['cancelled', 'expired', 'declined'] as const;
const DECLINE_RETRY_COUNT = 3;

interface RequestAnswer {
  /** The station, fuel and price, with `quantity` if it is known. */
  listDetails: (quantity: string | undefined) => Detail[];
  /** Present if the request closed before it was paid or approved. */
  interruption: { title: string; message: string } | undefined;
  describeRefusal: DescribeRefusal;
  declineRequest: () => void;
}

/** What confirming a fixed sale and approving a fill have in common. */
export function useRequestAnswer(request: PaymentRequest): RequestAnswer {
  const t = useStrings();
  const tTransaction = useTransactionStrings();
  const language = useLanguage();
  const { formatUv } = useFormatters();
  const { api } = useHolder();
  const company = useCompanyPayment();
  const unpaidStatus = UNPAID_STATUSES.find((status) => status === request.status);

  // Not awaited: if the decline never arrives, the request expires unpaid.
  const decline = useMutation({
    mutationFn: () =>
      api.request('POST /payment-requests/:id/decline', { params: { id: request.id } }),
    retry: DECLINE_RETRY_COUNT,
  });

  return {
    listDetails: (quantity) => [
      { label: tTransaction('station'), value: request.stationName },
      { label: tTransaction('fuel'), value: FUEL_NAMES[language][request.fuelType] },
      { label: tTransaction('quantity'), value: quantity },
      { label: tTransaction('unitPrice'), value: formatUv(request.unitPriceUv) },
      { label: tTransaction('paidBy'), value: company?.companyName },
    ],
    interruption: unpaidStatus && {
      title: t(`request_${unpaidStatus}`),
      message: t('nothingCharged'),
    },
    describeRefusal({ reason }) {
      const closedStatus = UNPAID_STATUSES.find((status) => reason === `request_${status}`);
      return closedStatus && `${t(`request_${closedStatus}`)}.`;
    },
    declineRequest() {
      if (request.status === 'pending') decline.mutate();
    },
  };
}
