import type { ReactElement } from 'react';
import { Card } from '../../ui/card.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { DatePlanDetails } from './date-plan-details.tsx';
import type { DatePlanProps } from './date-plan-props.ts';

export function DatePlanCard({ datePlan, partner }: DatePlanProps): ReactElement {
  const currentTime = useCurrentTime();
  return (
    <Card>
      <DatePlanDetails datePlan={datePlan} partner={partner} currentTime={currentTime} />
    </Card>
  );
}
