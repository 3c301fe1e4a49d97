import type { DatePlanProposal, DatePlanView } from '@overlap/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';
import type { RequestDraft } from '../../ui/use-request-draft.ts';
import { useSynchronizeChat } from '../chat/use-synchronize-chat.ts';
import { useScreenedRequest } from '../screening/use-screened-request.ts';
import { useTrackEvent } from '../telemetry/use-track-event.ts';
import { DATE_ERROR_MESSAGES } from './error-messages.ts';

type DatePlanMutation<Variables = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Variables
>;

/** Reloads the chat and the Dates tab after a refusal too, since it means that the plan changed. */
function useDatePlanMutation<Variables, Result>(
  matchId: string,
  mutationFn: (variables: Variables) => Promise<Result>,
): DatePlanMutation<Variables, Result> {
  const queryClient = useQueryClient();
  const synchronizeChat = useSynchronizeChat();
  return useMutation({
    mutationFn,
    onSettled: () =>
      Promise.all([
        synchronizeChat(matchId),
        queryClient.invalidateQueries({ queryKey: ['dates'] }),
      ]),
    meta: { errorMessages: DATE_ERROR_MESSAGES },
  });
}

/** Resolves to false if the member chooses to edit flagged text. */
export function useProposeDate(
  matchId: string,
  draft: RequestDraft<DatePlanProposal>,
): DatePlanMutation<DatePlanProposal, boolean> {
  const api = useApi();
  const sendScreenedRequest = useScreenedRequest();
  return useDatePlanMutation(matchId, async (proposal) => {
    const clientId = draft.getClientId();
    const result = await sendScreenedRequest((isWarningConfirmed) =>
      api.POST('/v1/matches/{matchId}/date-plans', {
        params: { path: { matchId } },
        body: { ...proposal, clientId, isWarningConfirmed },
      }),
    );
    if (result) {
      draft.discardDraft();
    }
    return result !== undefined;
  });
}

export function useAcceptDate(datePlan: DatePlanView): DatePlanMutation<number> {
  const { id: datePlanId, matchId, revision } = datePlan;
  const api = useApi();
  const { device } = useServices();
  return useDatePlanMutation(matchId, async (slotIndex) => {
    await api.POST('/v1/date-plans/{datePlanId}/accept', {
      params: { path: { datePlanId } },
      body: { revision, slotIndex },
    });
    device.playHaptic('success');
  });
}

export function useCounterDate(datePlan: DatePlanView): DatePlanMutation<string[]> {
  const { id: datePlanId, matchId, revision } = datePlan;
  const api = useApi();
  return useDatePlanMutation(matchId, async (slots) => {
    await api.POST('/v1/date-plans/{datePlanId}/counter', {
      params: { path: { datePlanId } },
      body: { revision, slots },
    });
  });
}

export function useDeclineDate(datePlan: DatePlanView, partnerName: string): DatePlanMutation {
  const { id: datePlanId, matchId, revision } = datePlan;
  const api = useApi();
  const { dialogs } = useServices();
  return useDatePlanMutation(matchId, async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Decline this date?',
      message: `We'll let ${partnerName} know. You can still chat and plan another.`,
      cancelLabel: 'Go back',
      confirmLabel: 'Decline',
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.POST('/v1/date-plans/{datePlanId}/decline', {
        params: { path: { datePlanId } },
        body: { revision },
      });
    }
  });
}

/** Cancels a confirmed date, or withdraws the member's open proposal. */
export function useCancelDate(datePlan: DatePlanView, partnerName: string): DatePlanMutation {
  const { id: datePlanId, matchId, state } = datePlan;
  const api = useApi();
  const { dialogs } = useServices();
  const wording =
    state === 'confirmed'
      ? {
          title: 'Cancel this date?',
          message: `We'll let ${partnerName} know. If it's in your calendar, remove it there too.`,
          confirmLabel: 'Cancel date',
        }
      : {
          title: 'Withdraw your suggestion?',
          message: `${partnerName} won't be able to accept it.`,
          confirmLabel: 'Withdraw',
        };
  return useDatePlanMutation(matchId, async () => {
    const confirmation = { ...wording, cancelLabel: 'Keep it', isDestructive: true };
    if (await dialogs.requestConfirmation(confirmation)) {
      await api.POST('/v1/date-plans/{datePlanId}/cancel', { params: { path: { datePlanId } } });
    }
  });
}

export function useAnswerMeetingPrompt(datePlan: DatePlanView): DatePlanMutation<boolean> {
  const { id: datePlanId, matchId } = datePlan;
  const api = useApi();
  const trackEvent = useTrackEvent();
  return useDatePlanMutation(matchId, async (hasMet) => {
    const { state } = await readBody(
      api.PUT('/v1/date-plans/{datePlanId}/meeting-answer', {
        params: { path: { datePlanId } },
        body: { hasMet },
      }),
    );
    if (state === 'met') {
      trackEvent({ name: 'date_met' });
    }
  });
}
