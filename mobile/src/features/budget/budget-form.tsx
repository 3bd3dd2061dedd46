import { BUDGET_ALERT_PERCENT, type Budget } from '@fuel-card/domain/budget';
import { parseAmount } from '@fuel-card/domain/typed-numbers';
import type { Home } from '@fuel-card/server/features/home/contract';
import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { Amount } from '../../ui/amount.tsx';
import { Banner } from '../../ui/banner.tsx';
import { bindField } from '../../ui/bind-field.ts';
import { Button } from '../../ui/button.tsx';
import { Column, Panel } from '../../ui/layout.tsx';
import { SwitchRow } from '../../ui/list-row.tsx';
import { AmountField } from '../../ui/number-fields.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useInputProblemStrings } from '../../ui/strings.ts';
import { Text } from '../../ui/text.tsx';
import { useLeaveGuard } from '../../ui/use-leave-guard.tsx';
import { BudgetProgress } from '../../wallet/budget-progress.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { SaveBudgetSheet } from './save-budget-sheet.tsx';
import { useStrings } from './strings.ts';

/** Null, which means no limit, unless `text` is an amount. */
function parseLimitUv(text: string): number | null {
  const amount = parseAmount(text);
  return amount.isValid ? amount.value : null;
}

export function BudgetForm({ home }: { home: Home }): ReactElement {
  const t = useStrings();
  const tProblem = useInputProblemStrings();
  const [newBudget, setNewBudget] = useState<Budget>();

  function findLimitError(text: string): string | undefined {
    const amount = parseAmount(text);
    if (amount.isValid) return amount.value === 0 ? t('zeroLimit') : undefined;
    return amount.problem === 'empty' ? undefined : tProblem(amount.problem);
  }

  const form = useForm({
    defaultValues: {
      monthlyLimit: String(home.budget.monthlyLimitUv ?? ''),
      perTransactionLimit: String(home.budget.perTxLimitUv ?? ''),
      isBlocking: home.budget.mode === 'block',
    },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => ({
        fields: {
          monthlyLimit: findLimitError(value.monthlyLimit),
          perTransactionLimit: findLimitError(value.perTransactionLimit),
        },
      }),
    },
    onSubmit: ({ value }) =>
      setNewBudget({
        monthlyLimitUv: parseLimitUv(value.monthlyLimit),
        perTxLimitUv: parseLimitUv(value.perTransactionLimit),
        mode: value.isBlocking ? 'block' : 'warn',
      }),
  });
  const typedLimitUv = useSelector(form.store, (state) => parseLimitUv(state.values.monthlyLimit));
  const hasChanges = useSelector(form.store, (state) => !state.isDefaultValue);
  const { leaveSheet } = useLeaveGuard({ isEnabled: hasChanges && !newBudget });

  const footer = (
    <ConnectionGate>
      <Button label={t('save')} onPress={() => void form.handleSubmit()} />
    </ConnectionGate>
  );
  return (
    <>
      <Screen title={t('title')} footer={footer}>
        <Panel gap="sm">
          <Column accessible>
            <Text variant="caption" color="textMuted">
              {t('monthSpend')}
            </Text>
            <Amount value={home.monthSpendUv} />
          </Column>
          {typedLimitUv !== null && <BudgetProgress home={home} limitUv={typedLimitUv} />}
        </Panel>
        <form.Field name="monthlyLimit">
          {(field) => (
            <AmountField
              label={t('monthlyLimit')}
              hint={t('monthlyLimitHint')}
              variant="heading"
              placeholder={t('noLimit')}
              {...bindField(field)}
            />
          )}
        </form.Field>
        <form.Field name="perTransactionLimit">
          {(field) => (
            <AmountField
              label={t('perTransactionLimit')}
              variant="heading"
              placeholder={t('noLimit')}
              {...bindField(field)}
            />
          )}
        </form.Field>
        <form.Field name="isBlocking">
          {(field) => (
            <SwitchRow
              title={t('block')}
              subtitle={t(field.state.value ? 'blockAdvice' : 'warnAdvice')}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
        <Banner icon={Bell} message={t('alerts', { percent: BUDGET_ALERT_PERCENT })} />
      </Screen>
      {leaveSheet}
      {newBudget && <SaveBudgetSheet budget={newBudget} onClose={() => setNewBudget(undefined)} />}
    </>
  );
}
