import { formatNumber } from '@fuel-card/domain/format';
import { FUEL_NAMES, FUEL_TYPES } from '@fuel-card/domain/fuel';
import type {
  ImportCounts,
  StationImportField,
  StationImportPreview,
} from '@fuel-card/server/features/network/contract';
import { Typography } from '@mui/material';
import { Pencil, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNotify, useRedirect } from 'react-admin';
import { api } from '../../../platform/api.ts';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { Amount } from '../../../ui/fields.tsx';
import { ImportWizard } from '../../../ui/import/import-wizard.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { LocalList } from '../../../ui/list/local-list.tsx';
import { Page } from '../../../ui/page.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { HoursText } from './hours-text.tsx';
import { stationImportStrings, stationStrings } from './strings.ts';

const OUTCOMES = ['created', 'updated', 'unchanged'] as const;

const OUTCOME_BADGES = {
  created: { tone: 'success', icon: Plus },
  updated: { tone: 'warning', icon: Pencil },
  unchanged: { tone: 'neutral' },
} as const;

const Column = ListColumn<StationImportPreview['sampleRows'][number]>;

function SampleTable({ sampleRows }: Pick<StationImportPreview, 'sampleRows'>): ReactElement {
  const strings = useStrings(stationImportStrings);
  const labels = useStrings(stationStrings);
  const fuelNames = useStrings(FUEL_NAMES);
  const language = useLanguage();
  return (
    <LocalList rows={sampleRows} title={strings.sample} emptyText="">
      <Column label={strings.rowNumber} render={({ rowNumber }) => rowNumber} />
      <Column label={labels.name} render={({ name }) => name} sx={{ fontWeight: 600 }} />
      <Column label={labels.city} render={({ city }) => city} />
      <Column label={labels.lat} render={({ lat }) => formatNumber(lat, language)} />
      <Column label={labels.lng} render={({ lng }) => formatNumber(lng, language)} />
      <Column
        label={labels.openingHours}
        render={({ openingHours }) => <HoursText openingHours={openingHours} />}
      />
      {FUEL_TYPES.map((fuelType) => (
        <Column
          key={fuelType}
          label={fuelNames[fuelType]}
          align="right"
          render={(row) => <Amount amountUv={row[`${fuelType}PriceUv`]} />}
        />
      ))}
      <Column
        label={strings.outcome}
        render={({ outcome }) => (
          <StatusBadge {...OUTCOME_BADGES[outcome]} label={strings.outcomes[outcome]} />
        )}
      />
    </LocalList>
  );
}

export function StationImportPage(): ReactElement {
  const strings = useStrings(stationImportStrings);
  const { title, name, city, lat, lng, openingHours, code } = useStrings(stationStrings);
  const { petrol, diesel } = useStrings(FUEL_NAMES);
  const language = useLanguage();
  const notify = useNotify();
  const redirect = useRedirect();

  function describeCounts(counts: ImportCounts): string {
    return OUTCOMES.map(
      (outcome) => `${strings.counts[outcome]} ${formatNumber(counts[outcome], language)}`,
    ).join(' · ');
  }

  function finishImport(counts: ImportCounts): void {
    notify(`${strings.done} ${describeCounts(counts)}`, { type: 'success' });
    redirect('list', 'stations');
  }

  return (
    <Page
      title={strings.title}
      description={strings.description}
      backLink={{ path: '/stations', label: title }}
    >
      <ImportWizard<StationImportField, StationImportPreview, ImportCounts>
        fieldLabels={{
          name,
          city,
          lat,
          lng,
          openingHours,
          petrolPriceUv: petrol,
          dieselPriceUv: diesel,
          code,
        }}
        problemTexts={{ repeated_station: strings.repeatedStation }}
        requestPreview={(body, options) =>
          api.request('POST /staff/station-imports/preview', { body, ...options })
        }
        commitImport={(body, options) =>
          api.request('POST /staff/station-imports', { body, ...options })
        }
        onImported={finishImport}
        renderPreview={({ counts, sampleRows, validRowCount }) => (
          <>
            <Typography variant="h3">{describeCounts(counts)}</Typography>
            {validRowCount > sampleRows.length && (
              <Typography color="textSecondary">{strings.sample}</Typography>
            )}
            <SampleTable sampleRows={sampleRows} />
          </>
        )}
      />
    </Page>
  );
}
