import { INTERESTS } from '@overlap/domain';
import { createAboutDraft, listDraftInterests, toggleInterest } from './about-draft.ts';

const DRAFT = {
  addedInterests: [],
  removedInterests: [],
  bio: 'I love trekking.',
  prompts: [{ promptId: 'rainy_day', answer: 'Baking.' }],
};

test('lists the interests of the bio and of the prompt answers', () => {
  expect(listDraftInterests(DRAFT)).toEqual(['hiking', 'baking']);
});

test('a removed interest stays removed while the text mentions it', () => {
  const draft = { ...toggleInterest(DRAFT, 'hiking'), bio: 'I love hiking.' };

  expect(listDraftInterests(draft)).toEqual(['baking']);
});

test('a removed interest can be added again', () => {
  const draft = toggleInterest(toggleInterest(DRAFT, 'hiking'), 'hiking');

  expect(listDraftInterests(draft)).toEqual(['hiking', 'baking']);
});

test('a saved chapter reopens with exactly its saved interests', () => {
  const draft = createAboutDraft({ bio: DRAFT.bio, prompts: DRAFT.prompts, interests: ['jazz'] });

  expect(listDraftInterests(draft)).toEqual(['jazz']);
});

test('a saved chapter with one prompt reopens with three prompt fields', () => {
  const draft = createAboutDraft({ bio: DRAFT.bio, prompts: DRAFT.prompts, interests: [] });

  expect(draft.prompts.map((prompt) => prompt.promptId)).toEqual(['rainy_day', '', '']);
});

test('neither the text nor a selection adds a thirteenth interest', () => {
  const addedInterests = INTERESTS.slice(-12).map((interest) => interest.id);

  const draft = toggleInterest({ ...DRAFT, addedInterests }, 'jazz');

  expect(listDraftInterests(draft)).toEqual(addedInterests);
});
