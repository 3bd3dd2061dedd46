import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import type { LucideIcon } from 'lucide-react';
import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { BigAmount } from '../../ui/big-amount.tsx';
import './status-panel.css';
import { useStrings } from './strings.ts';

export interface StatusAppearance {
  tone: 'waiting' | 'paid' | 'unpaid' | 'neutral';
  icon: LucideIcon;
}

interface StatusPanelProps extends StatusAppearance {
  request: PaymentRequest;
  title: string;
  advice: ReactNode;
  /** The actions below the panel. */
  children: ReactNode;
}

/** Fills the screen with one colour, one icon and one word, to be read from two metres. */
export function StatusPanel({
  request,
  tone,
  icon: Icon,
  title,
  advice,
  children,
}: StatusPanelProps): ReactElement {
  const t = useStrings();
  const { formatFuel, formatLitres, formatUnitPrice } = useFormatters();
  const { amountUv, litres, fuelType, unitPriceUv, hasPriceMismatch } = request;
  return (
    <>
      <section className="status-panel" data-tone={tone}>
        <Icon strokeWidth={2.5} />
        <div role="alert">
          <h1 style={{ '--character-count': title.length } as CSSProperties}>{title}</h1>
        </div>
        {amountUv > 0 && <BigAmount value={amountUv} unit="UV" />}
        <h2>
          {formatFuel(fuelType)} · {amountUv > 0 ? formatLitres(litres) : t('fullTank')}
        </h2>
        <p>{advice}</p>
        {hasPriceMismatch && (
          <Banner tone="warning">
            {t('priceMismatch', { price: formatUnitPrice(unitPriceUv) })}
          </Banner>
        )}
      </section>
      <div className="status-actions button-row">{children}</div>
    </>
  );
}
