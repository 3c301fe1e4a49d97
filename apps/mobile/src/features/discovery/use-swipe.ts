import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { hasErrorCode } from '../../api/api-error.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { useSession } from '../../session/session-context.ts';
import { useShowPaywall } from '../premium/use-show-paywall.ts';
import { useScreenedRequest } from '../screening/use-screened-request.ts';
import { useTrackEvent } from '../telemetry/use-track-event.ts';
import { isLimitReached } from './like-allowance.ts';
import type { CommentSubject } from './routes.ts';
import { addSwipe, removeSwipe, type RecentSwipe } from './swipe-history.ts';
import { CARDS_QUERY_KEY, getCachedCards, removeCard, updateCachedCards } from './use-cards.ts';
import { getMemberQueryKey, type MemberProfile } from './use-member-profile.ts';
import { RECEIVED_LIKES_QUERY_KEY } from './use-received-likes.ts';

type SwipeResult = ApiSchemas['SwipeResult'];

interface Swipe extends RecentSwipe {
  comment?: CommentSubject & { text: string };
  /** Runs once the swipe is saved, before a match moment opens. */
  onSaved?: () => void;
}

// One scope runs the mutations in order, so an undo cannot overtake its pass.
const SWIPE_SCOPE = { id: 'swipe' };
const ERROR_MESSAGES = {
  not_found: 'This profile is no longer available.',
  comment_subject_missing: 'They have just changed that part of their profile. Pick another.',
};

function discardProfile(queryClient: QueryClient, userId: string): void {
  removeCard(queryClient, userId);
  void queryClient.invalidateQueries({ queryKey: getMemberQueryKey(userId), refetchType: 'none' });
}

export function getCommentDraftName(userId: string): string {
  return `like-comment/${userId}`;
}

/** Resolves to undefined if the member leaves the paywall or goes back to edit the comment. */
export function useSwipe(): UseMutationResult<SwipeResult | undefined, Error, Swipe> {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useRootNavigation();
  const { device } = useServices();
  const { storage } = useSession();
  const sendScreenedRequest = useScreenedRequest();
  const showPaywall = useShowPaywall();
  const trackEvent = useTrackEvent();

  async function sendSwipe(swipe: Swipe): Promise<SwipeResult | undefined> {
    const { profile, kind, comment } = swipe;
    const params = { path: { userId: profile.id } };
    try {
      return await sendScreenedRequest((isWarningConfirmed) =>
        readBody(
          api.PUT('/v1/swipes/{userId}', { params, body: { kind, comment, isWarningConfirmed } }),
        ),
      );
    } catch (error) {
      removeSwipe(queryClient, profile.id);
      if (!hasErrorCode(error, 'like_limit_reached', 'super_like_limit_reached')) {
        throw error;
      }
      const reason = kind === 'like' ? 'like_limit' : 'super_like_limit';
      const isPurchased = await showPaywall({ reason, resetsAt: String(error.details.resetsAt) });
      return isPurchased ? sendSwipe(swipe) : undefined;
    }
  }

  return useMutation({
    scope: SWIPE_SCOPE,
    mutationFn: sendSwipe,
    onMutate(swipe) {
      device.playHaptic(swipe.kind === 'pass' ? 'selection' : 'impact');
      const allowance = getCachedCards(queryClient)?.allowance;
      if (!swipe.comment && allowance && !isLimitReached(allowance, swipe.kind)) {
        addSwipe(queryClient, swipe);
      }
    },
    onSuccess(result, { profile, kind, onSaved }) {
      if (!result) {
        return;
      }
      addSwipe(queryClient, { profile, kind });
      updateCachedCards(queryClient, () => ({ allowance: result.allowance }));
      discardProfile(queryClient, profile.id);
      storage.removeValue({ area: 'unsent', name: getCommentDraftName(profile.id) });
      onSaved?.();
      if (result.matchId) {
        void queryClient.invalidateQueries({ queryKey: RECEIVED_LIKES_QUERY_KEY });
        device.playHaptic('success');
        trackEvent({ name: 'match_created' });
        navigation.navigate('MatchMoment', { matchId: result.matchId, profile });
      }
    },
    onError(error, { profile }) {
      if (hasErrorCode(error, 'not_found')) {
        discardProfile(queryClient, profile.id);
      }
    },
    meta: { errorMessages: ERROR_MESSAGES },
  });
}

export function useUndoPass(): UseMutationResult<unknown, Error, MemberProfile> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: SWIPE_SCOPE,
    mutationFn: ({ id }) => api.DELETE('/v1/passes/{userId}', { params: { path: { userId: id } } }),
    async onSuccess(_response, profile) {
      // A refetch that began before the undo lacks this card.
      await queryClient.cancelQueries({ queryKey: CARDS_QUERY_KEY });
      updateCachedCards(queryClient, ({ cards }) => ({
        cards: [profile, ...cards.filter(({ id }) => id !== profile.id)],
      }));
      removeSwipe(queryClient, profile.id);
    },
  });
}
