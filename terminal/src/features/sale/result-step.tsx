import type { PaymentRequest, PaymentRequestStatus } from '@fuel-card/domain/payment-request';
import { CircleCheck, CircleX, ClipboardList, ReceiptText } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { defineStrings } from '../../platform/i18n.ts';
import { Button } from '../../ui/button.tsx';
import { leaveSale } from './current-sale.ts';
import { StatusPanel, type StatusAppearance } from './status-panel.tsx';

type ResultStatus = Exclude<PaymentRequestStatus, 'pending' | 'authorized' | 'lapsed'>;

const UNPAID: StatusAppearance = { tone: 'unpaid', icon: CircleX };
const WITH_STAFF: StatusAppearance = { tone: 'neutral', icon: ClipboardList };

const APPEARANCES: Record<ResultStatus, StatusAppearance> = {
  paid: { tone: 'paid', icon: CircleCheck },
  declined: UNPAID,
  cancelled: UNPAID,
  expired: UNPAID,
  voided: UNPAID,
  rejected: UNPAID,
  in_review: WITH_STAFF,
  written_off: WITH_STAFF,
};

const useStrings = defineStrings('sale-result', {
  fr: {
    paid: 'Payé',
    paidAdvice: 'Reçu n°\u00A0{{receiptNumber}}',
    declined: 'Refusé',
    declinedAdvice: 'Rien n’a été payé. Le client voit la raison sur son téléphone.',
    cancelled: 'Annulé',
    cancelledAdvice: 'Rien n’a été payé. Scannez un nouveau code pour recommencer.',
    expired: 'Expiré',
    expiredAdvice: 'Rien n’a été payé. Le client n’a pas répondu à temps.',
    voided: 'Annulé',
    voidedAdvice: 'Rien n’a été payé. Le client garde la totalité du montant.',
    in_review: 'En examen',
    in_reviewAdvice: 'Pas encore payé. La vente est enregistrée et le réseau la traitera.',
    written_off: 'Réglé',
    written_offAdvice: 'Le réseau a payé cette vente à la station.',
    rejected: 'Rejeté',
    rejectedAdvice: 'Rien n’a été payé. Le réseau a rejeté cette vente.',
    receipt: 'Reçu',
    newSale: 'Nouvelle vente',
  },
  en: {
    paid: 'Paid',
    paidAdvice: 'Receipt no. {{receiptNumber}}',
    declined: 'Declined',
    declinedAdvice: 'Nothing was paid. The customer sees why on their phone.',
    cancelled: 'Cancelled',
    cancelledAdvice: 'Nothing was paid. Scan a new code to start again.',
    expired: 'Expired',
    expiredAdvice: 'Nothing was paid. The customer did not answer in time.',
    voided: 'Voided',
    voidedAdvice: 'Nothing was paid. The customer keeps the whole amount.',
    in_review: 'In review',
    in_reviewAdvice: 'Not paid yet. The sale is recorded, and the network will review it.',
    written_off: 'Settled',
    written_offAdvice: 'The network paid the station for this sale.',
    rejected: 'Rejected',
    rejectedAdvice: 'Nothing was paid. The network rejected this sale.',
    receipt: 'Receipt',
    newSale: 'New sale',
  },
});

export function ResultStep({
  request,
  status,
}: {
  request: PaymentRequest;
  status: ResultStatus;
}): ReactElement {
  const t = useStrings();
  const navigate = useNavigate();
  const { id, receiptNumber = '' } = request;
  const advice = status === 'paid' ? t('paidAdvice', { receiptNumber }) : t(`${status}Advice`);
  return (
    <StatusPanel request={request} {...APPEARANCES[status]} title={t(status)} advice={advice}>
      {status === 'paid' && (
        <Button
          variant="secondary"
          icon={ReceiptText}
          onClick={() => void navigate(`/receipts/${id}`)}
        >
          {t('receipt')}
        </Button>
      )}
      <Button onClick={leaveSale}>{t('newSale')}</Button>
    </StatusPanel>
  );
}
