import type { DatePlanView } from '@overlap/domain';
import type { ReactNode } from 'react';

export function DatePlanCard(_props: {
  datePlan: DatePlanView;
  partner: { id: string; name: string };
}): ReactNode {
  return null;
}
