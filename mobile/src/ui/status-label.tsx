import type { ReactElement } from 'react';
import { Icon, type Glyph } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { TONE_COLORS, type Tone } from './theme.ts';

export interface StatusAppearance {
  icon: Glyph;
  tone: Tone;
}

export function StatusLabel({
  icon,
  tone,
  label,
}: StatusAppearance & { label: string }): ReactElement {
  const color = TONE_COLORS[tone].foreground;
  return (
    <Row gap="xs">
      <Icon icon={icon} color={color} size={16} />
      <Text variant="caption" color={color} isStrong>
        {label}
      </Text>
    </Row>
  );
}
