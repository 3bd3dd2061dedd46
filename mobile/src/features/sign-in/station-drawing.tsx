import { SPACING } from '@fuel-card/client/design-tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../ui/theme.ts';

const MIN_HEIGHT = 96;

/** A pump under its canopy, beside a phone that shows a code. It fills whatever height is free. */
export function StationDrawing(): ReactElement {
  const { accent, brand, text, textMuted, surfaceMuted } = usePalette();
  const [height, setHeight] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height >= MIN_HEIGHT && (
        <Svg
          width="100%"
          height={height}
          viewBox="0 0 320 200"
          preserveAspectRatio="xMinYMax meet"
          style={styles.drawing}
        >
          <Path d="M20 36h12v160H20zM176 36h12v160h-12z" fill={surfaceMuted} />
          <Rect transform="translate(0 8)" width={208} height={30} rx={6} fill={surfaceMuted} />
          <Path d="M150 8h20l24 30h-20zM139 8h5l24 30h-5z" fill={accent} />
          <Path
            d="M128 138h6a8 8 0 0 1 8 8v18a9 9 0 0 0 18 0v-56l-14-16"
            fill="none"
            stroke={textMuted}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Rect transform="translate(152 104)" width={14} height={22} rx={4} fill={accent} />
          <Rect transform="translate(58 68)" width={72} height={124} rx={8} fill={text} />
          <Rect transform="translate(68 80)" width={52} height={38} rx={4} fill={brand} />
          <Path d="M78 93h32M92 106h18" stroke={accent} strokeWidth={5} strokeLinecap="round" />
          <Path d="M58 134h72v12H58zM58 150h72v4H58z" fill={surfaceMuted} />
          <Rect transform="translate(48 184)" width={92} height={14} rx={3} fill={textMuted} />
          <Rect
            transform="translate(224 52)"
            width={84}
            height={142}
            rx={14}
            fill={surfaceMuted}
            stroke={textMuted}
            strokeWidth={4}
          />
          <Rect transform="translate(236 78)" width={60} height={60} rx={6} fill={text} />
          <Path
            d="M246 88h14v14h-14zM272 88h14v14h-14zM246 114h14v14h-14z"
            fill="none"
            stroke={brand}
            strokeWidth={4}
          />
          <Path
            d="M270 112h6v6h-6zM282 112h6v6h-6zM276 118h6v6h-6zM270 124h6v6h-6zM282 124h6v6h-6z"
            fill={brand}
          />
          <Rect transform="translate(236 156)" width={60} height={20} rx={5} fill={accent} />
          <Rect transform="translate(0 196)" width={320} height={4} rx={2} fill={surfaceMuted} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, marginVertical: SPACING.lg },
  drawing: { position: 'absolute' },
});
