import { FUEL_NAMES, FUEL_TYPES } from '@fuel-card/domain/fuel';
import { COORDINATE_DECIMALS, MAX_LATITUDE, MAX_LONGITUDE } from '@fuel-card/domain/network-limits';
import type { ParseResult } from '@fuel-card/domain/parse-result';
import { parseDecimal } from '@fuel-card/domain/typed-numbers';
import type { Station } from '@fuel-card/server/features/network/contract';
import type { ReactElement } from 'react';
import { BooleanInput, required, TextInput } from 'react-admin';
import { useStrings } from '../../../platform/strings.ts';
import { AmountInput, formatEditableDecimal, ParsedInput } from '../../../ui/number-inputs.tsx';
import { InputRow, Section } from '../../../ui/page.tsx';
import { CreatePage, EditPage } from '../../../ui/record-page.tsx';
import { StationAttendants } from '../forecourt/attendants.tsx';
import { StationTerminals } from '../forecourt/terminals.tsx';
import { OpeningHoursInput } from './opening-hours-input.tsx';
import { stationStrings } from './strings.ts';

const NEW_STATION = { openingHours: '', active: true };

/** A position copied from a map has more decimals than are stored. */
const MAX_TYPED_DECIMALS = 20;

function parseCoordinate(text: string, max: number): ParseResult<number, string> {
  const unsignedText = text.replace(/^\s*[-−]/, '');
  const result = parseDecimal(unsignedText, { max, maxDecimals: MAX_TYPED_DECIMALS });
  if (!result.isValid) return result;
  const degrees = Number(Number(result.value).toFixed(COORDINATE_DECIMALS));
  return { isValid: true, value: unsignedText === text ? degrees : -degrees };
}

function CoordinateInput({ source, max }: { source: 'lat' | 'lng'; max: number }): ReactElement {
  const strings = useStrings(stationStrings);
  return (
    <ParsedInput
      source={source}
      label={strings[source]}
      helperText={strings.coordinateHint}
      // A decimal keypad has no minus sign.
      inputMode="text"
      parseText={(text) => parseCoordinate(text, max)}
      formatValue={(degrees, language) => formatEditableDecimal(String(degrees), language)}
    />
  );
}

function StationSections(): ReactElement {
  const strings = useStrings(stationStrings);
  const fuelNames = useStrings(FUEL_NAMES);
  return (
    <>
      <Section title={strings.identity}>
        <TextInput source="name" label={strings.name} validate={required()} />
        <InputRow>
          <TextInput source="city" label={strings.city} validate={required()} />
          <TextInput source="code" label={strings.code} helperText={strings.codeHint} />
        </InputRow>
        <InputRow>
          <CoordinateInput source="lat" max={MAX_LATITUDE} />
          <CoordinateInput source="lng" max={MAX_LONGITUDE} />
        </InputRow>
        <BooleanInput
          source="active"
          label={strings.statuses.true}
          helperText={strings.activeHint}
        />
      </Section>
      <Section title={strings.prices} description={strings.pricesHint}>
        <InputRow>
          {FUEL_TYPES.map((fuelType) => (
            <AmountInput
              key={fuelType}
              source={`${fuelType}PriceUv`}
              label={fuelNames[fuelType]}
              isOptional
            />
          ))}
        </InputRow>
      </Section>
      <Section title={strings.openingHours}>
        <OpeningHoursInput />
      </Section>
    </>
  );
}

export function StationCreate(): ReactElement {
  const strings = useStrings(stationStrings);
  return (
    <CreatePage title={strings.create} listTitle={strings.title} defaultValues={NEW_STATION}>
      <StationSections />
    </CreatePage>
  );
}

export function StationEdit(): ReactElement {
  const strings = useStrings(stationStrings);
  return (
    <EditPage<Station>
      listTitle={strings.title}
      getTitle={({ name }) => name}
      renderRelated={({ id }) => (
        <>
          <StationTerminals stationId={id} />
          <StationAttendants stationId={id} />
        </>
      )}
    >
      <StationSections />
    </EditPage>
  );
}
