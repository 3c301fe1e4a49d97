import type { DatePlanView } from '@overlap/domain';

export interface DatePlanProps {
  datePlan: DatePlanView;
  partner: { id: string; name: string };
}
