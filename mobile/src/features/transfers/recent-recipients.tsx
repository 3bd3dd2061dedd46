import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHolder } from '../../platform/holder.ts';
import { ChipRow } from '../../ui/chips.tsx';
import { Column } from '../../ui/layout.tsx';
import { FieldLabel } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useFormatPhone } from '../../wallet/use-format-phone.ts';
import { useStrings } from './strings.ts';

export function RecentRecipients({
  onSelect,
}: {
  onSelect: (phone: string) => void;
}): ReactElement | null {
  const t = useStrings();
  const formatPhone = useFormatPhone();
  const backgroundColor = usePalette().surfaceMuted;
  const { api } = useHolder();
  const { data: recipients = [] } = useQuery({
    queryKey: ['recent-recipients'],
    queryFn: async () => (await api.request('GET /recipients/recent')).items,
    meta: { isPersisted: true },
  });
  if (recipients.length === 0) return null;

  return (
    <Column gap="xs">
      <FieldLabel label={t('recent')} />
      <ChipRow>
        {recipients.map(({ phone, maskedName }) => (
          <Touchable
            key={phone}
            accessibilityHint={t('recent')}
            onPress={() => onSelect(phone)}
            style={[styles.recipient, { backgroundColor }]}
          >
            <Text variant="label">{maskedName}</Text>
            <Text variant="caption" color="textMuted">
              {formatPhone(phone)}
            </Text>
          </Touchable>
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  recipient: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});
