import {
  extractInterests,
  MAX_INTEREST_COUNT,
  PROMPT_ANSWER_COUNT,
  type AboutChapter,
} from '@overlap/domain';
import { z } from 'zod';

// The chips are derived, not stored: "art" must disappear again while "article" is being typed.
export const aboutDraftSchema = z.object({
  bio: z.string(),
  prompts: z.array(z.object({ promptId: z.string(), answer: z.string() })),
  addedInterests: z.array(z.string()),
  removedInterests: z.array(z.string()),
});
export type AboutDraft = z.infer<typeof aboutDraftSchema>;

function listMentionedInterests({ bio, prompts }: Pick<AboutDraft, 'bio' | 'prompts'>): string[] {
  return [bio, ...prompts.map((prompt) => prompt.answer)].flatMap(extractInterests);
}

export function createAboutDraft(about: AboutChapter): AboutDraft {
  return {
    bio: about.bio,
    // A saved chapter has fewer prompts after a moderator rejects an answer.
    prompts: Array.from(
      { length: PROMPT_ANSWER_COUNT },
      (_, index) => about.prompts[index] ?? { promptId: '', answer: '' },
    ),
    addedInterests: about.interests,
    removedInterests: listMentionedInterests(about).filter((id) => !about.interests.includes(id)),
  };
}

export function listDraftInterests(draft: AboutDraft): string[] {
  return [...new Set([...draft.addedInterests, ...listMentionedInterests(draft)])]
    .filter((id) => !draft.removedInterests.includes(id))
    .slice(0, MAX_INTEREST_COUNT);
}

/** Adds nothing at `MAX_INTEREST_COUNT`. */
export function toggleInterest(draft: AboutDraft, interestId: string): AboutDraft {
  const interests = listDraftInterests(draft);
  if (interests.includes(interestId)) {
    return { ...draft, removedInterests: [...draft.removedInterests, interestId] };
  }
  if (interests.length === MAX_INTEREST_COUNT) {
    return draft;
  }
  return {
    ...draft,
    addedInterests: [...draft.addedInterests, interestId],
    removedInterests: draft.removedInterests.filter((id) => id !== interestId),
  };
}
