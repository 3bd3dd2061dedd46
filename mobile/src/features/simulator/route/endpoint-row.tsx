import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { usePalette } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useRouteStrings } from './route-strings.ts';

export type Endpoint = 'origin' | 'destination';

export const ENDPOINT_LETTERS: Record<Endpoint, string> = { origin: 'A', destination: 'B' };

interface EndpointRowProps {
  endpoint: Endpoint;
  placeName: string | undefined;
  onSearch: (endpoint: Endpoint) => void;
  onClear: (endpoint: Endpoint) => void;
}

export function EndpointRow({
  endpoint,
  placeName,
  onSearch,
  onClear,
}: EndpointRowProps): ReactElement {
  const t = useRouteStrings();
  const { primary } = usePalette();
  return (
    <Row>
      <Touchable onPress={() => onSearch(endpoint)} style={styles.place}>
        <View aria-hidden style={[styles.letter, { backgroundColor: primary }]}>
          <Text variant="caption" color="onPrimary" isStrong allowFontScaling={false}>
            {ENDPOINT_LETTERS[endpoint]}
          </Text>
        </View>
        <Column flex={1}>
          <Text variant="caption" color="textMuted">
            {t(endpoint)}
          </Text>
          <Text variant="label" color={placeName ? 'text' : 'primary'} numberOfLines={1}>
            {placeName ?? t('searchPlace')}
          </Text>
        </Column>
      </Touchable>
      {placeName !== undefined && (
        <IconButton icon={X} label={t(`clear_${endpoint}`)} onPress={() => onClear(endpoint)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  letter: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
