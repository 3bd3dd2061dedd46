import type { DriverRules } from '@fuel-card/domain/driver-rules';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../../platform/holder.ts';
import { goBack } from '../../../platform/navigation.ts';
import { useDevice } from '../../../platform/services.tsx';
import { PinSheet } from '../../../wallet/pin-prompt.tsx';
import { QueryStateScreen } from '../../../ui/query-state-screen.tsx';
import { useDriver, useRefreshFleet } from '../queries.ts';
import { useDescribeFleetRefusal } from '../refusal-strings.ts';
import { RulesForm } from './rules-form.tsx';
import { useRuleStrings } from './strings.ts';

export function RulesScreen(): ReactElement {
  const t = useRuleStrings();
  const device = useDevice();
  const { api } = useHolder();
  const refreshFleet = useRefreshFleet();
  const describeRefusal = useDescribeFleetRefusal();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDriver(id);
  const [newRules, setNewRules] = useState<DriverRules>();

  async function saveRules(rules: DriverRules, pin: string): Promise<void> {
    await api.request('PUT /fleet/drivers/:id/rules', { params: { id }, body: { rules, pin } });
    await refreshFleet();
    device.showToast(t('saved'));
    goBack();
  }

  if (!query.data) return <QueryStateScreen title={t('title')} query={query} />;
  const { name, rules } = query.data;
  return (
    <>
      <RulesForm
        title={`${t('title')} · ${name}`}
        rules={rules}
        isSubmitting={newRules !== undefined}
        onSubmit={setNewRules}
      />
      {newRules && (
        <PinSheet
          message={t('pinAdvice', { name })}
          onSubmit={(pin) => saveRules(newRules, pin)}
          describeRefusal={describeRefusal}
          onClose={() => setNewRules(undefined)}
        />
      )}
    </>
  );
}
