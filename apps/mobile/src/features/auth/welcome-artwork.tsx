import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Polygon, Svg } from 'react-native-svg';
import { formatPolygonPoints, formatRingPoints, getAxisPoint } from '../../ui/radar-geometry.ts';
import { useColors } from '../../ui/theme.ts';

const SHAPES = [
  { color: 'accent', distances: [62, 92, 84, 48, 58] },
  { color: 'primary', distances: [92, 56, 52, 86, 90] },
] as const;

/** Two radar shapes that overlap. */
export function WelcomeArtwork(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Svg viewBox="-110 -115 220 210" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {[100, 66, 33].map((radius) => (
          <Polygon
            key={radius}
            points={formatRingPoints(radius)}
            fill={colors.surface}
            stroke={colors.border}
            strokeLinejoin="round"
          />
        ))}
        {SHAPES.map(({ color, distances }) => (
          <G key={color} fill={colors[color]}>
            <Polygon
              points={formatPolygonPoints(distances)}
              fillOpacity={0.2}
              stroke={colors[color]}
              strokeWidth={1.75}
              strokeLinejoin="round"
            />
            {distances.map((distance, axisIndex) => {
              const { x, y } = getAxisPoint(axisIndex, distance);
              return <Circle key={axisIndex} cx={x} cy={y} r={3} />;
            })}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, minHeight: 120 } });
