import type { DriverRules } from '@fuel-card/domain/driver-rules';
import { FUEL_NAMES, FUEL_TYPES, LITRES_LIMITS } from '@fuel-card/domain/fuel';
import { parseAmount, parseDecimal } from '@fuel-card/domain/typed-numbers';
import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useLanguage } from '../../../platform/i18n.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { bindField } from '../../../ui/bind-field.ts';
import { Button } from '../../../ui/button.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { AmountField, DecimalField } from '../../../ui/number-fields.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { FieldError, FieldLabel } from '../../../ui/text-field.tsx';
import { Text } from '../../../ui/text.tsx';
import { useLeaveGuard } from '../../../ui/use-leave-guard.tsx';
import { ConnectionGate } from '../../../wallet/connection-gate.tsx';
import { DaysField } from './days-field.tsx';
import { findHoursProblems, LIMIT_NAMES, toRules, toRuleValues } from './rule-values.ts';
import { StationsField } from './station-rule.tsx';
import { useRuleStrings } from './strings.ts';
import { useFindLimitError } from './use-limit-error.ts';

const TIME_NAMES = ['start', 'end'] as const;

interface RulesFormProps {
  title: string;
  rules: DriverRules;
  /** True from `onSubmit` until the rules are saved, or the owner backs out. */
  isSubmitting: boolean;
  onSubmit: (rules: DriverRules) => void;
}

export function RulesForm({ title, rules, isSubmitting, onSubmit }: RulesFormProps): ReactElement {
  const t = useRuleStrings();
  const fuelNames = { any: t('anyFuel'), ...FUEL_NAMES[useLanguage()] };
  const findLimitError = useFindLimitError();
  const { formatFieldNumber } = useFormatters();
  const { litres, ...otherValues } = toRuleValues(rules);
  const form = useForm({
    defaultValues: { ...otherValues, litres: litres && formatFieldNumber(litres) },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const { start, end } = findHoursProblems(value);
        return {
          fields: {
            sale: findLimitError(parseAmount(value.sale)),
            day: findLimitError(parseAmount(value.day)),
            week: findLimitError(parseAmount(value.week)),
            month: findLimitError(parseAmount(value.month)),
            litres: findLimitError(parseDecimal(value.litres, LITRES_LIMITS)),
            dayIndexes: value.dayIndexes.length === 0 ? t('noDay') : undefined,
            start: start && t(start),
            end: end && t(end),
          },
        };
      },
    },
    onSubmit: ({ value }) => onSubmit(toRules(value)),
  });
  const isValid = useSelector(form.store, (state) => state.isFieldsValid);
  const hasChanges = useSelector(form.store, (state) => !state.isDefaultValue);
  const { leaveSheet } = useLeaveGuard({ isEnabled: hasChanges && !isSubmitting });

  const footer = (
    <ConnectionGate>
      {/* The invalid field may have scrolled out of sight. */}
      {!isValid && <FieldError message={t('invalidFields')} />}
      <Button label={t('save')} onPress={() => void form.handleSubmit()} />
    </ConnectionGate>
  );
  return (
    <Screen title={title} footer={footer}>
      {LIMIT_NAMES.map((name) => (
        <form.Field key={name} name={name}>
          {(field) => (
            <AmountField
              label={t(name)}
              variant="heading"
              placeholder={t('noLimit')}
              {...bindField(field)}
            />
          )}
        </form.Field>
      ))}
      <form.Field name="litres">
        {(field) => (
          <DecimalField
            label={t('litres')}
            unit="L"
            placeholder={t('noLimit')}
            {...bindField(field)}
          />
        )}
      </form.Field>
      <Column gap="xs">
        <FieldLabel label={t('fuel')} />
        <form.Field name="fuelType">
          {(field) => (
            <SegmentedControl
              label={t('fuel')}
              options={(['any', ...FUEL_TYPES] as const).map((value) => ({
                value,
                label: fuelNames[value],
              }))}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      </Column>
      <Column gap="xs">
        <FieldLabel label={t('days')} />
        <Column gap="md">
          <form.Field name="dayIndexes">
            {(field) => <DaysField dayIndexes={field.state.value} onChange={field.handleChange} />}
          </form.Field>
          <Row gap="md" align="flex-start">
            {TIME_NAMES.map((name) => (
              <Column key={name} flex={1}>
                <form.Field name={name}>
                  {(field) => (
                    <DecimalField label={t(name)} placeholder="--:--" {...bindField(field)} />
                  )}
                </form.Field>
              </Column>
            ))}
          </Row>
          <Text variant="caption" color="textMuted">
            {t('hoursHint')}
          </Text>
        </Column>
      </Column>
      <Column gap="xs">
        <FieldLabel label={t('stations')} />
        <form.Field name="stationIds">
          {(field) => (
            <StationsField stationIds={field.state.value} onChange={field.handleChange} />
          )}
        </form.Field>
      </Column>
      {leaveSheet}
    </Screen>
  );
}
