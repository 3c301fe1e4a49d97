import { PROFILE_PROMPTS, type PromptAnswer } from '@overlap/domain';
import { ACTIVE_HOBBIES } from './content/active-hobbies.ts';
import { CULTURE_HOBBIES } from './content/culture-hobbies.ts';
import { GENERAL_ANSWERS, GENERAL_PLEASURES } from './content/general-answers.ts';
import { GOAL_TOPICS } from './content/goal-topics.ts';
import { HOME_HOBBIES } from './content/home-hobbies.ts';
import { getOccupationSentences } from './content/occupations.ts';
import { PERSONALITY_TOPICS } from './content/personality-topics.ts';
import type { AnswersByPrompt, Hobby, Topic } from './content/topic.ts';
import type { SeededRandom } from './seeded-random.ts';
import type { Traits } from './traits.ts';

export interface ProfileText {
  bio: string;
  prompts: PromptAnswer[];
}

const HOBBIES = [...ACTIVE_HOBBIES, ...CULTURE_HOBBIES, ...HOME_HOBBIES];
const HOBBY_COUNT = 5;
const BIO_HOBBY_COUNT = 2;
const HOBBY_ANSWER_COUNT = 2;
const SUNDAY_SEPARATORS = [', then ', '. Later on, ', ', a nap, then ', ', a late lunch, then '];

function filterTopics<Item extends Topic>(topics: Item[], traits: Traits): Item[] {
  return topics.filter((topic) => topic.matchesTraits?.(traits) ?? true);
}

function composeBio(
  random: SeededRandom,
  age: number,
  hobbies: Hobby[],
  lastParagraphTopics: Topic[],
): string {
  const pickSentence = (topic: Topic): string => random.pickItem(topic.bioSentences);
  const paragraphs = [
    [random.pickItem(getOccupationSentences(age)), ...hobbies.map(pickSentence)],
    lastParagraphTopics.map(pickSentence),
  ];
  return paragraphs
    .map((sentences) => sentences.join(' '))
    .join('\n\n')
    .trim();
}

function composeSundayAnswer(random: SeededRandom, hobbies: Hobby[]): PromptAnswer {
  const morningHobby = random.pickItem(hobbies);
  const eveningHobby = random.pickItem(hobbies.filter((hobby) => hobby !== morningHobby));
  const separator = random.pickItem(SUNDAY_SEPARATORS);
  return {
    promptId: 'perfect_sunday',
    answer: `${morningHobby.sundayMorning}${separator}${eveningHobby.sundayEvening}.`,
  };
}

function composePleasuresAnswer(random: SeededRandom, hobbies: Hobby[]): PromptAnswer {
  const hobbyPleasures = random
    .sampleItems(hobbies, 2)
    .map(({ pleasures }) => random.pickItem(pleasures));
  return {
    promptId: 'simple_pleasures',
    answer: `${random.pickItem(GENERAL_PLEASURES)}, ${hobbyPleasures.join(' and ')}.`,
  };
}

function pickAnswer(
  random: SeededRandom,
  sources: AnswersByPrompt[],
  existingAnswers: PromptAnswer[],
): PromptAnswer {
  const unansweredPrompts = PROFILE_PROMPTS.filter(({ id }) =>
    existingAnswers.every(({ promptId }) => promptId !== id),
  );
  const candidates = unansweredPrompts.flatMap(({ id }) =>
    sources.flatMap((source) => source[id] ?? []).map((answer) => ({ promptId: id, answer })),
  );
  return random.pickItem(candidates);
}

function composePrompts(
  random: SeededRandom,
  hobbies: Hobby[],
  personalTopics: Topic[],
): PromptAnswer[] {
  const personalAnswers = [GENERAL_ANSWERS, ...personalTopics.map(({ answers }) => answers)];
  const prompts: PromptAnswer[] = [];
  if (random.generateBoolean(0.65)) {
    const composeAnswer = random.pickItem([composeSundayAnswer, composePleasuresAnswer]);
    prompts.push(composeAnswer(random, hobbies.slice(1)));
  }
  for (const hobby of hobbies.slice(0, HOBBY_ANSWER_COUNT - prompts.length)) {
    prompts.push(pickAnswer(random, [hobby.answers], prompts));
  }
  prompts.push(pickAnswer(random, personalAnswers, prompts));
  return random.sampleItems(prompts, prompts.length);
}

export function generateProfileText(random: SeededRandom, traits: Traits): ProfileText {
  const hobbies = random.sampleItems(
    filterTopics(HOBBIES, traits),
    HOBBY_COUNT,
    ({ weight }) => weight,
  );
  const personalityTopics = filterTopics(PERSONALITY_TOPICS, traits);
  const goalTopics = filterTopics(GOAL_TOPICS, traits);
  const lastParagraphTopics = [
    random.pickItem(personalityTopics),
    random.pickItem(goalTopics),
  ].filter(() => random.generateBoolean(0.6));
  // An answer about a topic in the bio would repeat it or contradict its details.
  const remainingTopics = [...personalityTopics, ...goalTopics].filter(
    (topic) => !lastParagraphTopics.includes(topic),
  );
  return {
    bio: composeBio(random, traits.age, hobbies.slice(0, BIO_HOBBY_COUNT), lastParagraphTopics),
    prompts: composePrompts(random, hobbies.slice(BIO_HOBBY_COUNT), remainingTopics),
  };
}
