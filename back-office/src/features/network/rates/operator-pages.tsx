import { formatNumber } from '@fuel-card/domain/format';
import { RATE_PERCENT_LIMITS } from '@fuel-card/domain/network-limits';
import type { Operator } from '@fuel-card/server/features/network/contract';
import type { ReactElement } from 'react';
import { BooleanInput, required, TextInput } from 'react-admin';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { Amount } from '../../../ui/fields.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { ListPage } from '../../../ui/list/list-page.tsx';
import { AmountInput, DecimalInput } from '../../../ui/number-inputs.tsx';
import { InputRow, Section } from '../../../ui/page.tsx';
import { CreateLink, CreatePage, EditPage } from '../../../ui/record-page.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { ActiveBadge, PictureLink } from '../cells.tsx';
import { PictureInput } from '../picture-input.tsx';
import { operatorStrings } from './strings.ts';

const NEW_OPERATOR = { active: true };

const Column = ListColumn<Operator>;

export function OperatorList(): ReactElement {
  const strings = useStrings(operatorStrings);
  const labels = useStrings(labelStrings);
  const language = useLanguage();
  return (
    <ListPage
      title={strings.title}
      description={strings.description}
      emptyText={strings.empty}
      sort={{ field: 'name', order: 'ASC' }}
      rowClick="edit"
      actions={<CreateLink label={strings.create} />}
    >
      <Column
        source="name"
        label={strings.operator}
        render={({ id, name, logoUrl }) => (
          <PictureLink to={`/operators/${id}`} name={name} pictureUrl={logoUrl} />
        )}
      />
      <Column
        source="ratePercent"
        label={strings.rate}
        align="right"
        render={({ ratePercent }) => strings.formatPercent(formatNumber(ratePercent, language))}
      />
      <Column
        source="minAmount"
        label={strings.minAmount}
        align="right"
        render={({ minAmount }) => <Amount amountUv={minAmount} />}
      />
      <Column
        source="maxAmount"
        label={strings.maxAmount}
        align="right"
        render={({ maxAmount }) => <Amount amountUv={maxAmount} />}
      />
      <Column
        source="active"
        label={labels.status}
        render={({ active }) => <ActiveBadge isActive={active} labels={strings.statuses} />}
      />
    </ListPage>
  );
}

function OperatorSections(): ReactElement {
  const strings = useStrings(operatorStrings);
  return (
    <>
      <Section title={strings.operator}>
        <InputRow>
          <TextInput source="name" label={strings.name} validate={required()} />
          <TextInput source="code" label={strings.code} helperText={strings.codeHint} />
        </InputRow>
        <BooleanInput source="active" label={strings.active} helperText={false} />
      </Section>
      <Section title={strings.rates} description={strings.ratesHint}>
        <InputRow>
          <DecimalInput
            source="ratePercent"
            label={strings.rate}
            unit="%"
            limits={RATE_PERCENT_LIMITS}
          />
          <AmountInput source="minAmount" label={strings.minAmount} />
          <AmountInput source="maxAmount" label={strings.maxAmount} />
        </InputRow>
      </Section>
      <Section title={strings.logo}>
        <PictureInput source="logoUrl" />
      </Section>
    </>
  );
}

export function OperatorCreate(): ReactElement {
  const strings = useStrings(operatorStrings);
  return (
    <CreatePage title={strings.create} listTitle={strings.title} defaultValues={NEW_OPERATOR}>
      <OperatorSections />
    </CreatePage>
  );
}

export function OperatorEdit(): ReactElement {
  const strings = useStrings(operatorStrings);
  return (
    <EditPage<Operator> listTitle={strings.title} getTitle={({ name }) => name}>
      <OperatorSections />
    </EditPage>
  );
}
