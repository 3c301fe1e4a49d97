import type { DatePlanView } from '@overlap/domain';

export type DateRoutes = {
  DatePlanner: { matchId: string; partnerId: string };
  DateCounter: { datePlan: DatePlanView; partnerName: string };
};
