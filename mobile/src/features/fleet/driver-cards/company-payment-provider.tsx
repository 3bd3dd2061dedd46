import type { VehicleReading } from '@fuel-card/domain/consumption';
import { calculateAllowanceUv } from '@fuel-card/domain/driver-rules';
import { calculateFuelCostUv } from '@fuel-card/domain/fuel';
import type { DriverCard } from '@fuel-card/server/features/fleet/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useHolder } from '../../../platform/holder.ts';
import { useCommonStrings } from '../../../ui/strings.ts';
import { CompanyPaymentContext, type CompanyPayment } from '../../../wallet/company-payment.ts';
import { RefusalScreen } from '../exceptions/refusal-screen.tsx';
import { QueryStateScreen } from '../../../ui/query-state-screen.tsx';
import { FLEET_KEY } from '../queries.ts';
import { ReadingForm } from '../refuels/reading-form.tsx';
import { useDescribeFleetRefusal } from '../refusal-strings.ts';

function findMaxCeilingUv(card: DriverCard, unitPriceUv: number): number | undefined {
  const { rules, usedUv, exception } = card;
  const allowanceUv = Math.min(
    calculateAllowanceUv(rules, usedUv) ?? Infinity,
    rules.litresPerFill ? calculateFuelCostUv(rules.litresPerFill, unitPriceUv) : Infinity,
  );
  if (!Number.isFinite(allowanceUv)) return undefined;
  return Math.max(allowanceUv, exception?.status === 'allowed' ? exception.amountUv : 0);
}

interface CompanyPaymentProviderProps {
  card: DriverCard;
  onBack: () => void;
  children: ReactNode;
}

/** Takes the vehicle's reading if the company has vehicles, then renders the Pay screens. */
export function CompanyPaymentProvider({
  card,
  onBack,
  children,
}: CompanyPaymentProviderProps): ReactElement {
  const tCommon = useCommonStrings();
  const { api } = useHolder();
  const describeRefusal = useDescribeFleetRefusal();
  const [reading, setReading] = useState<VehicleReading>();
  const { id, companyName } = card;
  // Fetched once per payment, so that a vehicle added meanwhile does not interrupt it.
  const query = useQuery({
    queryKey: [FLEET_KEY, 'vehicle-choices', id],
    queryFn: () => api.request('GET /driver-cards/:id/vehicles', { params: { id } }),
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
  });
  if (!query.data) return <QueryStateScreen title={companyName} query={query} onBack={onBack} />;
  if (query.data.items.length > 0 && !reading) {
    return (
      <ReadingForm
        vehicles={query.data.items}
        initialReading={{ vehicleId: query.data.lastVehicleId }}
        submitLabel={tCommon('continue')}
        onSubmit={setReading}
        onBack={onBack}
      />
    );
  }

  const payment: CompanyPayment = {
    choice: { driverId: id, reading },
    companyName,
    findMaxCeilingUv: (unitPriceUv) => findMaxCeilingUv(card, unitPriceUv),
    describeRefusal,
    renderRefusal: (refusal, actions) => <RefusalScreen refusal={refusal} {...actions} />,
  };
  return <CompanyPaymentContext value={payment}>{children}</CompanyPaymentContext>;
}
