import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import { calculateCeilingLitres } from '@fuel-card/domain/pour';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { BigAmount } from '../../ui/big-amount.tsx';
import { Button } from '../../ui/button.tsx';
import { Page } from '../../ui/page.tsx';
import { EMPTY_QUANTITY_ENTRY, parseQuantity } from '../../ui/quantity-entry.ts';
import { QuantityFields } from '../../ui/quantity-fields.tsx';
import { Countdown } from './countdown.tsx';
import { leaveSale } from './current-sale.ts';
import { ChargeDialog, VoidDialog } from './pour-dialogs.tsx';
import { useStrings } from './strings.ts';

/** Shows the ceiling of an authorized or lapsed sale, and takes what was poured. */
export function PourStep({ request }: { request: PaymentRequest }): ReactElement {
  const t = useStrings();
  const { formatUv, formatFuel } = useFormatters();
  const [entry, setEntry] = useState(EMPTY_QUANTITY_ENTRY);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [openDialog, setOpenDialog] = useState<'charge' | 'void'>();

  const { id, fuelType, unitPriceUv, ceilingUv = 0 } = request;
  const hasLapsed = request.status === 'lapsed';
  const poured = parseQuantity(entry, unitPriceUv);
  const isAboveCeiling = poured.isValid && poured.value.amountUv > ceilingUv;
  const closeDialog = (): void => setOpenDialog(undefined);

  function reviewCharge(): void {
    setIsSubmitted(true);
    if (poured.isValid && !isAboveCeiling) setOpenDialog('charge');
  }

  return (
    <Page
      onSubmit={reviewCharge}
      footer={
        <div className="button-row">
          <Button variant="secondary" onClick={hasLapsed ? leaveSale : () => setOpenDialog('void')}>
            {t('nothingPoured')}
          </Button>
          <Button type="submit" variant="accent">
            {t('charge')}
          </Button>
        </div>
      }
    >
      {hasLapsed ? (
        <>
          <div>
            <h1>{t('holdLapsed')}</h1>
            <p className="muted">
              {formatFuel(fuelType)} · {t('upTo', { amount: formatUv(ceilingUv) })}
            </p>
          </div>
          <Banner tone="warning">{t('holdLapsedAdvice')}</Banner>
        </>
      ) : (
        <section className="brand-panel">
          <h1>{t('pourUpTo', { fuel: formatFuel(fuelType) })}</h1>
          <BigAmount value={ceilingUv} unit="UV" />
          <BigAmount value={calculateCeilingLitres(ceilingUv, unitPriceUv)} unit="L" />
          <p>
            {t('timeToCharge')} <Countdown expiresInSeconds={request.expiresInSeconds} />
          </p>
        </section>
      )}
      <QuantityFields
        entry={entry}
        onChange={setEntry}
        priceUv={unitPriceUv}
        isSubmitted={isSubmitted}
        error={isAboveCeiling ? t('aboveCeiling', { amount: formatUv(ceilingUv) }) : undefined}
      />
      <Button variant="quiet" onClick={leaveSale}>
        {t('serveAnother')}
      </Button>
      {openDialog === 'charge' && poured.isValid && (
        <ChargeDialog id={id} poured={poured.value} onClose={closeDialog} />
      )}
      {openDialog === 'void' && !hasLapsed && <VoidDialog id={id} onClose={closeDialog} />}
    </Page>
  );
}
