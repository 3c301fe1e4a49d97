import {
  partitionInterests,
  partitionTopValues,
  type ProfilePair,
} from '../compatibility/comparison.ts';
import { formatValues } from '../compatibility/phrases.ts';
import { extractInterests, type Interest } from '../interests/index.ts';
import type { PersonalValue } from '../profile/vocabulary.ts';
import {
  CATEGORY_QUESTIONS,
  FALLBACK_OPENERS,
  INTEREST_QUESTIONS,
  VALUE_QUESTIONS,
} from './opener-questions.ts';
import { rotateItems } from './rotate-items.ts';

const OPENER_COUNT = 3;

interface AnsweredPrompt {
  question: string;
  answer: string;
}

export interface OpenerInput extends ProfilePair {
  otherPrompts: readonly AnsweredPrompt[];
  /** Any stable string, such as the match id. */
  seed: string;
}

function getInterestQuestion(interest: Interest): string {
  return INTEREST_QUESTIONS[interest.id] ?? CATEGORY_QUESTIONS[interest.category];
}

function buildSharedInterestOpener(interest: Interest): string {
  return `We're both into ${interest.name}! ${getInterestQuestion(interest)}`;
}

function buildProfileInterestOpener(interest: Interest): string {
  return `I spotted ${interest.name} on your profile. ${getInterestQuestion(interest)}`;
}

function buildValueOpener(value: PersonalValue): string {
  return `I like that we both picked ${formatValues([value])}. ${VALUE_QUESTIONS[value]}`;
}

// Quoting `answer` could repeat a private goal, or get the sender flagged for the other's words.
function buildPromptOpener(
  { question, answer }: AnsweredPrompt,
  interests: readonly Interest[],
): string {
  const mentionedIds = extractInterests(answer);
  const interest = interests.find(({ id }) => mentionedIds.includes(id));
  return interest
    ? `Your answer to “${question}” had me at ${interest.name}. Tell me more?`
    : `I liked your answer to “${question}”. What's the story behind it?`;
}

/** Returns three distinct first messages from the viewer to the other member. */
export function suggestOpeners(input: OpenerInput): string[] {
  const { otherPrompts, seed } = input;
  const { shared, otherOnly } = partitionInterests(input);
  const [sharedInterest, ...remainingSharedInterests] = rotateItems(shared, seed);
  const [sharedValue] = rotateItems(partitionTopValues(input).shared, seed);
  const [prompt] = rotateItems(otherPrompts, seed);

  const remainingInterests = [...remainingSharedInterests, ...rotateItems(otherOnly, seed)];
  // Two interests of one category can have the same question.
  const secondInterest = remainingInterests.find(
    ({ category }) => category !== sharedInterest?.category,
  );

  return [
    sharedInterest && buildSharedInterestOpener(sharedInterest),
    prompt && buildPromptOpener(prompt, remainingInterests),
    sharedValue && buildValueOpener(sharedValue),
    secondInterest && buildProfileInterestOpener(secondInterest),
    ...rotateItems(FALLBACK_OPENERS, seed),
  ]
    .filter((opener) => opener !== undefined)
    .slice(0, OPENER_COUNT);
}
