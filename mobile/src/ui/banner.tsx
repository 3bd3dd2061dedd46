import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button.tsx';
import { Icon, TONE_ICONS, type Glyph } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { TONE_COLORS, usePalette, type Tone } from './theme.ts';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
}: BannerProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      gap="md"
      align="flex-start"
      style={[styles.banner, { backgroundColor: usePalette()[background] }]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={foreground} size={20} />
      <Column flex={1}>
        {title !== undefined && (
          <Text variant="caption" color={foreground} isStrong>
            {title}
          </Text>
        )}
        <Text variant="caption" color={foreground}>
          {message}
        </Text>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.panel },
  action: { justifyContent: 'flex-start', marginBottom: -SPACING.md },
});
