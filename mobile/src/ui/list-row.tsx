import { SPACING } from '@fuel-card/client/design-tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View, type ViewProps } from 'react-native';
import { Icon } from './icon.tsx';
import { Column, Divider, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { usePalette, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Usually an `IconBadge`. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
}: RowContentProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column flex={1}>
        <Text variant="label" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

interface ListRowProps extends RowContentProps {
  /** Makes the row a button, with a chevron unless `trailing` is given. */
  onPress?: () => void;
}

export function ListRow({ onPress, ...content }: ListRowProps): ReactElement {
  if (!onPress) return <RowContent {...content} />;
  return (
    <Touchable onPress={() => onPress()}>
      <RowContent
        trailing={<Icon icon={ChevronRight} color="textMuted" size={20} />}
        {...content}
      />
    </Touchable>
  );
}

interface RadioRowProps extends Omit<RowContentProps, 'trailing'> {
  isSelected: boolean;
  onSelect: () => void;
}

/** Belongs in a `List` with the role `radiogroup`. */
export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps): ReactElement {
  const indicator = isSelected ? (
    <Icon icon={CircleCheck} color="primary" />
  ) : (
    <Icon icon={Circle} color="border" />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()}>
      <RowContent {...content} trailing={indicator} />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const control = (
    <Switch
      aria-label={content.title}
      value={value}
      onValueChange={onChange}
      hitSlop={SPACING.md}
      thumbColor={palette.onBrand}
      trackColor={{ false: palette.border, true: palette.primary }}
    />
  );
  return <RowContent {...content} trailing={control} />;
}

/** A short list, with dividers. A long one is a FlashList with `Divider` as its separator. */
export function List({ children, ...props }: ViewProps): ReactElement {
  return (
    <View {...props}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: SPACING.sm },
});
