import {
  COMPATIBILITY_AXES,
  COMPATIBILITY_AXIS_LABELS,
  type AxisScores,
  type CompatibilityAxis,
} from '@overlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getAxisPoint } from '../../ui/radar-geometry.ts';
import { Text } from '../../ui/text.tsx';
import { MIN_TOUCH_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { RadarShape } from './radar-shape.tsx';

const MAX_RADIUS = 104;
const LABEL_WIDTH = 76;
const LABEL_OFFSET = 34;
// The labels have fixed positions. The panel below repeats the selected one at full scale.
const MAX_LABEL_FONT_SCALE = 1.2;

interface RadarChartProps {
  axisScores: AxisScores;
  selectedAxis: CompatibilityAxis;
  onSelectAxis: (axis: CompatibilityAxis) => void;
}

export function RadarChart({
  axisScores,
  selectedAxis,
  onSelectAxis,
}: RadarChartProps): ReactElement {
  const radius = Math.min(MAX_RADIUS, useWindowDimensions().width / 2 - LABEL_WIDTH - 10);
  return (
    <View
      role="tablist"
      style={[styles.chart, { height: 2 * (radius + LABEL_OFFSET) + MIN_TOUCH_SIZE }]}
    >
      <RadarShape axisScores={axisScores} radius={radius} selectedAxis={selectedAxis} />
      {COMPATIBILITY_AXES.map((axis, axisIndex) => {
        const { x, y } = getAxisPoint(axisIndex, radius + LABEL_OFFSET);
        const isSelected = axis === selectedAxis;
        return (
          <Touchable
            key={axis}
            role="tab"
            label={`${COMPATIBILITY_AXIS_LABELS[axis]}, ${axisScores[axis]} out of 100`}
            aria-selected={isSelected}
            onPress={() => onSelectAxis(axis)}
            style={[styles.label, { transform: [{ translateX: x }, { translateY: y }] }]}
          >
            <Text
              variant={isSelected ? 'smallStrong' : 'small'}
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {COMPATIBILITY_AXIS_LABELS[axis]}
            </Text>
            <Text
              variant="bodyStrong"
              color={isSelected ? 'primary' : 'text'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {axisScores[axis]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // A pentagon extends less below its centre than above it.
  chart: { alignItems: 'center', justifyContent: 'center', marginBottom: -24 },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
