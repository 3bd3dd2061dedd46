import type { Month } from '@fuel-card/domain/month';
import type { FleetOverview } from '@fuel-card/server/features/fleet/contract';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/button.tsx';
import { HeaderButton } from '../../../ui/header-button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { MessageState, QueryState } from '../../../ui/states.tsx';
import { useHome } from '../../../wallet/home-query.ts';
import { StatementSheet } from '../../../wallet/reports/statement-sheet.tsx';
import { StaleDataBanner } from '../../../wallet/stale-data-banner.tsx';
import { useDriverStrings } from '../drivers/strings.ts';
import { ExceptionBanner } from '../exceptions/exception-banner.tsx';
import { QueryStateScreen } from '../../../ui/query-state-screen.tsx';
import { useOverview } from '../queries.ts';
import { useVehicleStrings } from '../vehicles/strings.ts';
import { VehicleSheet } from '../vehicles/vehicle-sheet.tsx';
import { MonthReport } from './month-report.tsx';
import { MonthStepper } from './month-stepper.tsx';
import { SpendSection } from './spend-section.tsx';
import { useOverviewStrings } from './strings.ts';

function isEmptyFleet({ drivers, vehicles, months }: FleetOverview): boolean {
  return drivers.length + vehicles.length === 0 && months.every(({ amountUv }) => amountUv === 0);
}

function openInvitation(): void {
  router.navigate('/fleet/invite');
}

function EmptyFleetScreen({ onAddVehicle }: { onAddVehicle: () => void }): ReactElement {
  const t = useOverviewStrings();
  const tDriver = useDriverStrings();
  const tVehicle = useVehicleStrings();
  const footer = (
    <>
      <Button label={tDriver('invite')} onPress={openInvitation} />
      <Button variant="text" label={tVehicle('add')} onPress={onAddVehicle} />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <MessageState
        icon={Truck}
        tone="success"
        title={t('emptyTitle')}
        message={t('emptyAdvice')}
      />
    </Screen>
  );
}

function Overview({ currentMonth }: { currentMonth: Month }): ReactElement {
  const t = useOverviewStrings();
  const [month, setMonth] = useState(currentMonth);
  const [dialog, setDialog] = useState<'vehicle' | 'statement'>();
  const query = useOverview(month);

  const statementButton = (
    <HeaderButton
      icon={FileText}
      label={t('openStatement')}
      onPress={() => setDialog('statement')}
    />
  );
  return (
    <>
      {query.data && isEmptyFleet(query.data) ? (
        <EmptyFleetScreen onAddVehicle={() => setDialog('vehicle')} />
      ) : (
        <Screen title={t('title')} actions={statementButton} onRefresh={query.refetch}>
          <StaleDataBanner query={query} />
          {query.data?.exceptions.map((exception) => (
            <ExceptionBanner key={exception.id} exception={exception} />
          ))}
          <MonthStepper month={month} currentMonth={currentMonth} onChange={setMonth} />
          <QueryState query={query}>
            {(overview) => (
              <>
                <MonthReport overview={overview} />
                <SpendSection overview={overview} group="drivers" onAdd={openInvitation} />
                <SpendSection
                  overview={overview}
                  group="vehicles"
                  onAdd={() => setDialog('vehicle')}
                />
              </>
            )}
          </QueryState>
        </Screen>
      )}
      {dialog === 'vehicle' && <VehicleSheet onClose={() => setDialog(undefined)} />}
      {dialog === 'statement' && (
        <StatementSheet
          route="GET /fleet/statement"
          title={t('statementTitle')}
          advice={t('statementAdvice')}
          initialMonth={month}
          onClose={() => setDialog(undefined)}
        />
      )}
    </>
  );
}

export function OverviewScreen(): ReactElement {
  const t = useOverviewStrings();
  const homeQuery = useHome();
  if (!homeQuery.data) return <QueryStateScreen title={t('title')} query={homeQuery} />;
  return <Overview currentMonth={homeQuery.data.month} />;
}
