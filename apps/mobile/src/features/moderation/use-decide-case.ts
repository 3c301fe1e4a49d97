import type { CaseDecision } from '@overlap/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { readBody, type ApiClient } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { hasErrorCode } from '../../api/api-error.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { describeOutcome } from './labels.ts';
import type { CaseKey } from './routes.ts';
import { MODERATION_QUERY_KEY } from './use-queues.ts';
import { useReasonDraft } from './use-reason-draft.ts';

interface DecisionOutcome {
  message: string;
  nextCaseId: string | null;
}

async function sendDecision(
  api: ApiClient,
  caseKey: CaseKey,
  decision: CaseDecision,
): Promise<DecisionOutcome> {
  const { caseKind } = caseKey;
  try {
    const { sanctionKind, nextCaseId } = await readBody(
      api.PUT('/v1/moderation/cases/{caseKind}/{caseId}/decision', {
        params: { path: caseKey },
        body: decision,
      }),
    );
    return {
      message: describeOutcome({ caseKind, action: decision.action, sanctionKind }),
      nextCaseId,
    };
  } catch (error) {
    if (!hasErrorCode(error, 'case_already_decided', 'not_found')) {
      throw error;
    }
    return {
      message: "That case was already closed, so your decision wasn't applied.",
      nextCaseId: null,
    };
  }
}

/** Decides the case, then opens the next one of its queue or returns to the tab. */
export function useDecideCase(
  caseKey: CaseKey,
): UseMutationResult<DecisionOutcome, Error, CaseDecision> {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const { discardDraft } = useReasonDraft(caseKey.caseId);
  return useMutation({
    mutationFn: (decision) => sendDecision(api, caseKey, decision),
    onSuccess({ message, nextCaseId }) {
      void queryClient.invalidateQueries({ queryKey: MODERATION_QUERY_KEY });
      discardDraft();
      showToast({ message });
      // The moderator may have left while the request was in flight.
      if (!navigation.isFocused()) {
        return;
      }
      if (nextCaseId) {
        navigation.popTo('ModerationCase', { caseKind: caseKey.caseKind, caseId: nextCaseId });
      } else {
        navigation.popToTop();
      }
    },
    meta: {
      errorMessages: {
        compared_photos_deleted: 'They deleted every photo to compare with. Reject this selfie.',
      },
    },
  });
}
