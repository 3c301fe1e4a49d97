import { PROFILE_CHAPTERS, type ChapterAnswers, type ProfileChapter } from '@overlap/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { readBody } from '../../../api/api-client.ts';
import { useApi } from '../../../api/api-context.ts';
import {
  CURRENT_USER_QUERY_KEY,
  useCurrentUser,
  type CurrentUser,
} from '../../../session/use-current-user.ts';
import { useTrackEvent } from '../../telemetry/use-track-event.ts';
import { CHAPTER_ERROR_MESSAGES } from '../error-messages.ts';
import { OWN_PROFILE_QUERY_KEY, type OwnProfile } from '../use-own-profile.ts';

export type AnyChapterAnswers = ChapterAnswers[ProfileChapter];

/** `discardDraft` runs after a successful save, even if the form has unmounted by then. */
export function useSaveChapter(
  chapter: ProfileChapter,
  discardDraft?: () => void,
): UseMutationResult<OwnProfile, Error, AnyChapterAnswers> {
  const api = useApi();
  const queryClient = useQueryClient();
  const trackEvent = useTrackEvent();
  const { onboardingStep } = useCurrentUser();
  const chapterNumber = PROFILE_CHAPTERS.indexOf(chapter) + 1;

  return useMutation({
    mutationFn: (body) => readBody(api.PUT(`/v1/me/profile/${chapter}`, { body })),
    // A signal can advance `onboardingStep` before the response arrives.
    onMutate: () => ({ isFirstSave: onboardingStep < chapterNumber }),
    onSuccess(profile, _answers, { isFirstSave }) {
      discardDraft?.();
      if (isFirstSave) {
        trackEvent({ name: 'onboarding_chapter_done', chapterNumber });
      }
      queryClient.setQueryData(OWN_PROFILE_QUERY_KEY, profile);
      queryClient.setQueryData<CurrentUser>(
        CURRENT_USER_QUERY_KEY,
        (user) => user && { ...user, onboardingStep: profile.onboardingStep },
      );
      // Cards, scores, filters and suggestions all derive from the profile.
      void queryClient.invalidateQueries();
    },
    meta: { errorMessages: CHAPTER_ERROR_MESSAGES },
  });
}
