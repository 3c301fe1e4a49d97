import { PROFILE_PROMPTS, type ProfilePromptId } from './prompt-bank.ts';

const QUESTIONS_BY_ID = new Map<string, string>(
  PROFILE_PROMPTS.map(({ id, question }) => [id, question]),
);

export function isProfilePromptId(id: string): id is ProfilePromptId {
  return QUESTIONS_BY_ID.has(id);
}

/** @throws RangeError if `id` is not in `PROFILE_PROMPTS`. */
export function getPromptQuestion(id: string): string {
  const question = QUESTIONS_BY_ID.get(id);
  if (question === undefined) {
    throw new RangeError(`Unknown profile prompt id "${id}"`);
  }
  return question;
}
