import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { Banner } from '../../../ui/banner.tsx';
import { useSavedVehicles } from './use-saved-vehicles.ts';
import { useVehicleStrings } from './vehicle-strings.ts';

interface MeasuredConsumptionProps {
  vehicleId: string;
  /** The figure in the form. */
  currentLPer100km: string | undefined;
  onUse: (lPer100km: string) => void;
}

/** Offers a saved vehicle's measured consumption in place of its rated one. */
export function MeasuredConsumption({
  vehicleId,
  currentLPer100km,
  onUse,
}: MeasuredConsumptionProps): ReactElement {
  const t = useVehicleStrings();
  const { formatNumber } = useFormatters();
  const measured = useSavedVehicles().find(({ id }) => id === vehicleId)?.measuredLPer100km;
  const logAction = {
    label: t('openLog'),
    onPress: () => router.navigate(`/vehicles/${vehicleId}`),
  };
  if (measured === undefined)
    return <Banner icon={Gauge} message={t('notMeasured')} action={logAction} />;

  const offerAction = { label: t('useMeasured'), onPress: () => onUse(measured) };
  return (
    <Banner
      tone="success"
      icon={Gauge}
      message={t('measured', { figure: formatNumber(measured) })}
      action={measured === currentLPer100km ? logAction : offerAction}
    />
  );
}
