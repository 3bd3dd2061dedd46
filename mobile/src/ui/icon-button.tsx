import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';
import { Touchable } from './touchable.tsx';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: Glyph;
  /** Read by screen readers. It should include `badgeCount`. */
  label: string;
  onPress: () => void;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: palette.primary }]}>
          <Text
            variant="caption"
            color="onPrimary"
            align="center"
            isStrong
            allowFontScaling={false}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.round,
  },
});
