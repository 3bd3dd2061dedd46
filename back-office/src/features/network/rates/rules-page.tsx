import { formatNumber, formatUv } from '@fuel-card/domain/format';
import { POINTS_PER_UV_LIMITS, UV_PER_POINT_LIMITS } from '@fuel-card/domain/network-limits';
import {
  calculatePointsEarned,
  calculatePointsValueUv,
  type PointsRule,
} from '@fuel-card/domain/points';
import { parseDecimal } from '@fuel-card/domain/typed-numbers';
import { Box, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useNotify } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { api } from '../../../platform/api.ts';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { AmountInput, DecimalInput } from '../../../ui/number-inputs.tsx';
import { InputRow, Page, Section } from '../../../ui/page.tsx';
import { QueryState } from '../../../ui/query-state.tsx';
import { FORM_MAX_WIDTH } from '../../../ui/record-page.tsx';
import { RequestForm, SubmitButton } from '../../../ui/request-form.tsx';
import { uiStrings } from '../../../ui/strings.ts';
import { ruleStrings } from './strings.ts';

const EXAMPLE_SPEND_UV = 10_000;

interface RuleFormProps<Values> {
  name: string;
  loadValues: () => Promise<Values>;
  saveValues: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

function RuleForm<Values extends object>({
  name,
  loadValues,
  saveValues,
  children,
}: RuleFormProps<Values>): ReactElement {
  const strings = useStrings(uiStrings);
  const notify = useNotify();
  const query = useQuery({ queryKey: [name], queryFn: loadValues });

  async function saveAndReload(values: Values): Promise<void> {
    await saveValues(values);
    notify(strings.saved, { type: 'success' });
    await query.refetch();
  }

  return (
    <QueryState query={query}>
      {(values) => (
        <RequestForm defaultValues={values} onSubmit={saveAndReload}>
          {children}
          <SubmitButton>{strings.save}</SubmitButton>
        </RequestForm>
      )}
    </QueryState>
  );
}

function PointsExample(): ReactNode {
  const strings = useStrings(ruleStrings);
  const language = useLanguage();
  const values = useWatch<PointsRule>();
  const earningRate = parseDecimal(values.pointsPerUvSpent ?? '', POINTS_PER_UV_LIMITS);
  const pointValue = parseDecimal(values.uvPerPoint ?? '', UV_PER_POINT_LIMITS);
  if (!earningRate.isValid || !pointValue.isValid) return null;
  const points = calculatePointsEarned(EXAMPLE_SPEND_UV, earningRate.value);
  const valueUv = calculatePointsValueUv(points, pointValue.value);
  return (
    <Typography sx={{ mb: 2 }}>
      {strings.describeExample(
        formatUv(EXAMPLE_SPEND_UV, language),
        formatNumber(points, language),
        formatUv(valueUv, language),
      )}
    </Typography>
  );
}

export function RulesPage(): ReactElement {
  const strings = useStrings(ruleStrings);
  return (
    <Box sx={{ maxWidth: FORM_MAX_WIDTH }}>
      <Page title={strings.title}>
        <Section title={strings.points} description={strings.pointsHint}>
          <RuleForm
            name="points-rule"
            loadValues={() => api.request('GET /staff/points-rule')}
            saveValues={(body) => api.request('PUT /staff/points-rule', { body })}
          >
            <InputRow>
              <DecimalInput
                source="pointsPerUvSpent"
                label={strings.pointsPerUvSpent}
                limits={POINTS_PER_UV_LIMITS}
              />
              <DecimalInput
                source="uvPerPoint"
                label={strings.uvPerPoint}
                unit="UV"
                limits={UV_PER_POINT_LIMITS}
              />
              <AmountInput
                source="minConvert"
                label={strings.minConvert}
                unit={strings.pointsUnit}
              />
            </InputRow>
            <PointsExample />
          </RuleForm>
        </Section>
        <Section title={strings.ceilings} description={strings.ceilingsHint}>
          <RuleForm
            name="ceilings"
            loadValues={() => api.request('GET /staff/ceilings')}
            saveValues={(body) => api.request('PUT /staff/ceilings', { body })}
          >
            <InputRow>
              {Object.entries(strings.ceilingLabels).map(([source, label]) => (
                <AmountInput key={source} source={source} label={label} isOptional />
              ))}
            </InputRow>
          </RuleForm>
        </Section>
      </Page>
    </Box>
  );
}
