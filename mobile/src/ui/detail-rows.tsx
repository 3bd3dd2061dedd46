import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

export interface Detail {
  label: string;
  /** A detail without a value is not shown. */
  value: string | undefined;
}

interface DetailRowsProps {
  details: readonly Detail[];
  isCompact?: boolean;
}

export function DetailRows({ details, isCompact = false }: DetailRowsProps): ReactElement {
  const variant = isCompact ? 'caption' : 'body';
  return (
    <Column gap={isCompact ? undefined : 'sm'}>
      {details
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <Row key={label} gap="md" align="flex-start" accessible>
            <Text variant={variant} color="textMuted" style={styles.label}>
              {label}
            </Text>
            <Text variant={variant} isStrong align="right" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
    </Column>
  );
}

/** Drawn in SVG, because iOS does not dash a border that is on one side only. */
export function DashedRule(): ReactElement {
  const { border } = usePalette();
  return (
    <View aria-hidden>
      <Svg width="100%" height={2}>
        <Line x1={0} y1={1} x2="100%" y2={1} stroke={border} strokeDasharray="4 5" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
