import { RADII } from '@fuel-card/client/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, usePalette, type ColorName, type Tone } from './theme.ts';

export type Glyph = LucideIcon;

export const TONE_ICONS: Record<Tone, Glyph> = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface IconProps {
  icon: Glyph;
  color?: ColorName;
  size?: number;
}

/**
 * Decorative: the text or the label beside it carries the meaning. Memoized, so that a recycled
 * list row does not render the same SVG again.
 */
export const Icon = memo(function Icon({
  icon: Svg,
  color = 'text',
  size = 24,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg color={usePalette()[color]} size={size} />
    </View>
  );
});

interface IconBadgeProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

export const IconBadge = memo(function IconBadge({
  icon,
  tone = 'neutral',
  size = 40,
}: IconBadgeProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = usePalette()[background];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
