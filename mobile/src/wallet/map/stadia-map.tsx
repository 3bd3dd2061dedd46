import { RADII, SPACING } from '@fuel-card/client/design-tokens';
import { use, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { MapViewProps, StadiaSettings } from '../../platform/map.ts';
import { useDevice } from '../../platform/services.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { ColorSchemeContext, usePalette } from '../../ui/theme.ts';

/** Stadia's terms require these credits, visible and linked. */
const ATTRIBUTIONS = [
  { name: 'Stadia Maps', url: 'https://stadiamaps.com/' },
  { name: 'OpenMapTiles', url: 'https://openmaptiles.org/' },
  { name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
];

function buildStyleUrl({ tilesUrl, apiKey }: StadiaSettings, isDark: boolean): string {
  const styleUrl = `${tilesUrl}/styles/${isDark ? 'alidade_smooth_dark' : 'alidade_smooth'}.json`;
  return apiKey ? `${styleUrl}?api_key=${encodeURIComponent(apiKey)}` : styleUrl;
}

type StadiaMapProps = Omit<MapViewProps, 'styleUrl'> & Pick<ViewProps, 'style'>;

/** The device's map on Stadia's tiles, in the system's colour scheme. */
export function StadiaMap({ style, ...mapProps }: StadiaMapProps): ReactElement {
  const { MapView, settings, openUrl } = useDevice();
  const palette = usePalette();
  const styleUrl = buildStyleUrl(settings.stadia, use(ColorSchemeContext) === 'dark');
  return (
    <View testID="map" style={[styles.frame, { backgroundColor: palette.surfaceMuted }, style]}>
      <MapView key={styleUrl} styleUrl={styleUrl} {...mapProps} />
      <Row style={[styles.attribution, { backgroundColor: palette.surface }]}>
        {ATTRIBUTIONS.map(({ name, url }) => (
          <Text
            key={name}
            role="link"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
            onPress={() => void openUrl(url)}
            style={styles.credit}
          >
            {`© ${name}`}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADII.control,
  },
  credit: { fontSize: 11, lineHeight: 20 },
});
