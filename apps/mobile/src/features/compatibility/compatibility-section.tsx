import { findDifferenceToDiscuss, type Comparison, type CompatibilityAxis } from '@overlap/domain';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/card.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { AxisDetail } from './axis-detail.tsx';
import { RadarChart } from './radar-chart.tsx';

export function CompatibilitySection({
  totalScore,
  comparison,
}: {
  totalScore: number;
  comparison: Comparison;
}): ReactElement {
  const [selectedAxis, setSelectedAxis] = useState<CompatibilityAxis>('values');
  const difference = findDifferenceToDiscuss(comparison);
  return (
    <>
      <Card>
        <Text variant="heading" align="center">
          You two:{' '}
          <Text variant="heading" role={undefined} color="primary">
            {totalScore}%
          </Text>
        </Text>
        <RadarChart
          axisScores={comparison.axisScores}
          selectedAxis={selectedAxis}
          onSelectAxis={setSelectedAxis}
        />
        <Text variant="small" color="textMuted" align="center">
          Where you align. Tap one to see why.
        </Text>
      </Card>
      <AxisDetail axis={selectedAxis} comparison={comparison} />
      {difference && (
        <Notice icon={MessagesSquare} message={`Worth talking about. ${difference.description}`} />
      )}
    </>
  );
}
