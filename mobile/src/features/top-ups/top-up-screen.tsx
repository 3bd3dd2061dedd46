import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';
import { MessageState, QueryState } from '../../ui/states.tsx';
import { useOperators } from './operators-query.ts';
import { useStrings } from './strings.ts';
import { TopUpForm } from './top-up-form.tsx';

/** The `netUv` parameter presets the amount that should arrive on the card. */
export function TopUpScreen(): ReactElement {
  const t = useStrings();
  const { netUv } = useLocalSearchParams();
  const operatorsQuery = useOperators();
  const operators = operatorsQuery.data ?? [];
  const [firstOperator] = operators;

  if (firstOperator) {
    const initialNetText = typeof netUv === 'string' ? netUv : undefined;
    return (
      <TopUpForm
        operators={operators}
        defaultOperator={firstOperator}
        initialNetText={initialNetText}
      />
    );
  }
  return (
    <Screen title={t('title')}>
      <QueryState query={operatorsQuery}>
        {() => <MessageState title={t('noOperators')} message={t('noOperatorsAdvice')} />}
      </QueryState>
    </Screen>
  );
}
