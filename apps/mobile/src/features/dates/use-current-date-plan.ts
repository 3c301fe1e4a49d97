import { getMeetingPromptTime, type DatePlanView } from '@overlap/domain';
import { useQuery } from '@tanstack/react-query';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';

/**
 * Completes the chat's copy of a plan with the member's own meeting answer. That answer advances
 * no sequence, since the partner could observe it, so the chat never reloads the plan for it.
 */
export function useCurrentDatePlan(storedPlan: DatePlanView, currentTime: Date): DatePlanView {
  const { id: datePlanId, state, chosenSlot } = storedPlan;
  const api = useApi();
  const isAwaitingAnswers =
    state === 'confirmed' &&
    chosenSlot !== null &&
    currentTime >= getMeetingPromptTime(new Date(chosenSlot));
  const { data: loadedPlan } = useQuery({
    queryKey: ['dates', 'plan', datePlanId],
    queryFn: () =>
      readBody(api.GET('/v1/date-plans/{datePlanId}', { params: { path: { datePlanId } } })),
    enabled: isAwaitingAnswers,
  });
  return isAwaitingAnswers && loadedPlan ? loadedPlan : storedPlan;
}
