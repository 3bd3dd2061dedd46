import { FUEL_NAMES, FUEL_TYPES } from '@fuel-card/domain/fuel';
import type { PriceChange, Station } from '@fuel-card/server/features/network/contract';
import { Button } from '@mui/material';
import { FileUp, Tag } from 'lucide-react';
import type { ReactElement } from 'react';
import {
  BooleanInput,
  RadioButtonGroupInput,
  required,
  useListContext,
  useNotify,
} from 'react-admin';
import { Link } from 'react-router-dom';
import { api } from '../../../platform/api.ts';
import { toChoices, useStrings } from '../../../platform/strings.ts';
import { ActionDialog } from '../../../ui/action-dialog.tsx';
import { Amount, RowLink } from '../../../ui/fields.tsx';
import { SearchFilter, SelectFilter } from '../../../ui/list/filters.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { ListPage } from '../../../ui/list/list-page.tsx';
import { AmountInput } from '../../../ui/number-inputs.tsx';
import { CreateLink } from '../../../ui/record-page.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { ActiveBadge } from '../cells.tsx';
import { HoursText } from './hours-text.tsx';
import { SelectionColumn } from './selection-column.tsx';
import { stationImportStrings, stationStrings } from './strings.ts';

const Column = ListColumn<Station>;

function PriceChangeButton(): ReactElement {
  const { priceChange: strings } = useStrings(stationStrings);
  const fuelNames = useStrings(FUEL_NAMES);
  const { selectedIds, onUnselectItems } = useListContext<Station>();
  const notify = useNotify();
  const hasSelection = selectedIds.length > 0;

  async function changePrice(values: PriceChange): Promise<void> {
    const body = { ...values, stationIds: hasSelection ? selectedIds : undefined };
    const { changedCount } = await api.request('POST /staff/price-changes', { body });
    notify(strings.describeResult(changedCount), {
      type: changedCount > 0 ? 'success' : 'warning',
    });
    onUnselectItems();
  }

  return (
    <ActionDialog
      label={hasSelection ? `${strings.label} (${selectedIds.length})` : strings.label}
      title={strings.label}
      icon={Tag}
      description={strings.describeScope(selectedIds.length)}
      submitLabel={hasSelection ? strings.applyToSelection : strings.applyToAll}
      onSubmit={changePrice}
    >
      <RadioButtonGroupInput
        source="fuelType"
        label={strings.fuel}
        choices={toChoices(fuelNames)}
        validate={required()}
      />
      <AmountInput source="priceUv" label={strings.price} />
      <BooleanInput source="addsMissingFuel" label={strings.addsMissingFuel} />
    </ActionDialog>
  );
}

export function StationList(): ReactElement {
  const strings = useStrings(stationStrings);
  const labels = useStrings(labelStrings);
  const { label: importLabel } = useStrings(stationImportStrings);
  const fuelNames = useStrings(FUEL_NAMES);
  return (
    <ListPage
      title={strings.title}
      emptyText={strings.empty}
      sort={{ field: 'name', order: 'ASC' }}
      rowClick="edit"
      actions={
        <>
          <PriceChangeButton />
          <Button
            component={Link}
            to="/stations/import"
            variant="outlined"
            startIcon={<FileUp size={18} />}
          >
            {importLabel}
          </Button>
          <CreateLink label={strings.create} />
        </>
      }
      filters={
        <>
          <SearchFilter />
          <SelectFilter source="active" label={labels.status} options={strings.statuses} />
        </>
      }
    >
      <SelectionColumn />
      <Column
        source="name"
        label={strings.name}
        render={({ id, name }) => <RowLink to={`/stations/${id}`}>{name}</RowLink>}
      />
      <Column source="city" label={strings.city} />
      <Column
        label={strings.openingHours}
        render={({ openingHours }) => <HoursText openingHours={openingHours} />}
        sx={{ minWidth: 190, maxWidth: 300 }}
      />
      {FUEL_TYPES.map((fuelType) => (
        <Column
          key={fuelType}
          source={`${fuelType}PriceUv`}
          label={fuelNames[fuelType]}
          align="right"
          render={(station) => <Amount amountUv={station[`${fuelType}PriceUv`]} />}
        />
      ))}
      <Column
        source="active"
        label={labels.status}
        render={({ active }) => <ActiveBadge isActive={active} labels={strings.statuses} />}
      />
    </ListPage>
  );
}
