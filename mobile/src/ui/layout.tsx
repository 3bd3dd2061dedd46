import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: FlexProps): ReactElement {
  const flexStyle = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[flexStyle, style]} {...props} />;
}

export function Row({ style, ...props }: FlexProps): ReactElement {
  return <Column align="center" style={[styles.row, style]} {...props} />;
}

export function Panel({ style, ...props }: FlexProps): ReactElement {
  const { surface, divider } = usePalette();
  const colors = { backgroundColor: surface, borderColor: divider };
  return <Column gap="md" style={[styles.panel, colors, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().divider }]} />;
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" style={styles.sectionHeader}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  panel: { padding: SPACING.lg, borderRadius: RADII.panel, borderWidth: StyleSheet.hairlineWidth },
  sectionHeader: { minHeight: SPACING.xxl },
  divider: { height: StyleSheet.hairlineWidth },
});
