import type { FleetOverview } from '@fuel-card/server/features/fleet/contract';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/button.tsx';
import { Section } from '../../../ui/layout.tsx';
import { List } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { listSpendItems, SpendRow, type SpendGroup } from './spend-row.tsx';
import { useOverviewStrings } from './strings.ts';

const PREVIEW_ITEM_COUNT = 5;

interface SpendSectionProps {
  overview: FleetOverview;
  group: SpendGroup;
  onAdd: () => void;
}

export function SpendSection({ overview, group, onAdd }: SpendSectionProps): ReactElement {
  const t = useOverviewStrings();
  const items = listSpendItems(overview, group);
  const addButton = <Button variant="text" icon={Plus} label={t(`add_${group}`)} onPress={onAdd} />;
  return (
    <Section title={t(group)} action={addButton}>
      {items.length === 0 && <Text color="textMuted">{t(`empty_${group}`)}</Text>}
      <List>
        {items.slice(0, PREVIEW_ITEM_COUNT).map((item) => (
          <SpendRow key={item.path} item={item} />
        ))}
      </List>
      {items.length > PREVIEW_ITEM_COUNT && (
        <Button
          variant="secondary"
          label={t(`seeAll_${group}`, { itemCount: items.length })}
          onPress={() => router.navigate(`/fleet/${group}?month=${overview.month}`)}
        />
      )}
    </Section>
  );
}
