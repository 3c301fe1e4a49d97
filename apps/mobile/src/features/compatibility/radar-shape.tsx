import {
  COMPATIBILITY_AXES,
  COMPATIBILITY_AXIS_LABELS,
  type AxisScores,
  type CompatibilityAxis,
} from '@overlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Line, Polygon, Svg } from 'react-native-svg';
import { formatPolygonPoints, formatRingPoints, getAxisPoint } from '../../ui/radar-geometry.ts';
import { useColors } from '../../ui/theme.ts';

const SELECTED_DOT_RADIUS = 6;

export function describeAxisScores(axisScores: AxisScores): string {
  return COMPATIBILITY_AXES.map(
    (axis) => `${COMPATIBILITY_AXIS_LABELS[axis]} ${axisScores[axis]}`,
  ).join(', ');
}

interface RadarShapeProps {
  axisScores: AxisScores;
  radius: number;
  /** With it, the shape has inner rings and a dot on each axis. */
  selectedAxis?: CompatibilityAxis;
}

/** Screen readers skip the shape, so its parent supplies the text equivalent. */
export function RadarShape({ axisScores, radius, selectedAxis }: RadarShapeProps): ReactElement {
  const colors = useColors();
  const extent = radius + SELECTED_DOT_RADIUS;
  const getDistance = (axis: CompatibilityAxis): number => (radius * axisScores[axis]) / 100;
  const dottedAxes = selectedAxis ? COMPATIBILITY_AXES : [];
  const ringFractions = selectedAxis ? [1, 0.75, 0.5, 0.25] : [1];

  return (
    <View aria-hidden>
      <Svg
        width={2 * extent}
        height={2 * extent}
        viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`}
      >
        {ringFractions.map((fraction) => (
          <Polygon
            key={fraction}
            points={formatRingPoints(radius * fraction)}
            fill="none"
            stroke={colors.border}
          />
        ))}
        {COMPATIBILITY_AXES.map((axis, axisIndex) => {
          const { x, y } = getAxisPoint(axisIndex, radius);
          return <Line key={axis} x1={0} y1={0} x2={x} y2={y} stroke={colors.border} />;
        })}
        <Polygon
          points={formatPolygonPoints(COMPATIBILITY_AXES.map(getDistance))}
          fill={colors.primary}
          fillOpacity={0.2}
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {dottedAxes.map((axis, axisIndex) => {
          const { x, y } = getAxisPoint(axisIndex, getDistance(axis));
          return (
            <Circle
              key={axis}
              cx={x}
              cy={y}
              r={axis === selectedAxis ? SELECTED_DOT_RADIUS : 3}
              fill={colors.primary}
            />
          );
        })}
      </Svg>
    </View>
  );
}
