import {
  COMPATIBILITY_AXIS_LABELS,
  explainAxis,
  listAxisAnswers,
  type Comparison,
  type CompatibilityAxis,
} from '@overlap/domain';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

/** Explains one axis, with both members' answers side by side. */
export function AxisDetail({
  axis,
  comparison,
}: {
  axis: CompatibilityAxis;
  comparison: Comparison;
}): ReactElement {
  const { otherName, axisScores } = comparison;
  const rows = listAxisAnswers(axis, comparison);
  return (
    <Card aria-live="polite">
      <Row justify="space-between">
        <Text variant="bodyStrong">{COMPATIBILITY_AXIS_LABELS[axis]}</Text>
        <Text variant="bodyStrong">{axisScores[axis]}</Text>
      </Row>
      <Text variant="small" color="textMuted">
        {explainAxis(axis, comparison)}
      </Text>
      {rows.length > 0 && (
        <Row aria-hidden>
          <Text variant="smallStrong" color="accent" style={layoutStyles.fill}>
            You
          </Text>
          <Text variant="smallStrong" color="primary" numberOfLines={1} style={layoutStyles.fill}>
            {otherName}
          </Text>
        </Row>
      )}
      {rows.map(({ label = '', viewerAnswer, otherAnswer }, rowIndex) => (
        <Column
          key={rowIndex}
          accessible
          aria-label={`${label} You: ${viewerAnswer}. ${otherName}: ${otherAnswer}.`.trim()}
        >
          {label ? (
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          ) : null}
          <Row align="flex-start">
            <Text style={layoutStyles.fill}>{viewerAnswer}</Text>
            <Text style={layoutStyles.fill}>{otherAnswer}</Text>
          </Row>
        </Column>
      ))}
    </Card>
  );
}
