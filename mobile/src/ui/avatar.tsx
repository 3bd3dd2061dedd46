import { RADII } from '@fuel-card/client/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoteImage } from './remote-image.tsx';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

/** A logo or a portrait, or the initials of `name` where there is none. */
export function Avatar({ name, imageUrl }: { name: string; imageUrl?: string }): ReactElement {
  const initials = (
    <View aria-hidden style={[styles.avatar, { backgroundColor: usePalette().brand }]}>
      <Text variant="caption" color="onBrand" isStrong allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
  return <RemoteImage url={imageUrl} fallback={initials} style={styles.avatar} />;
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
