import { getPromptQuestion, isProfilePromptId, PROFILE_PROMPTS } from './index.ts';

test('the bank has at least 48 prompts', () => {
  expect(PROFILE_PROMPTS.length).toBeGreaterThanOrEqual(48);
});

test.each(['id', 'question'] as const)('every prompt has a unique %s', (field) => {
  const distinctValues = new Set(PROFILE_PROMPTS.map((prompt) => prompt[field]));

  expect(distinctValues.size).toBe(PROFILE_PROMPTS.length);
});

test('isProfilePromptId accepts an id from the bank', () => {
  expect(isProfilePromptId('simple_pleasures')).toBe(true);
});

test.each(['', 'unknown_prompt', 'constructor'])('isProfilePromptId rejects "%s"', (id) => {
  expect(isProfilePromptId(id)).toBe(false);
});

test('getPromptQuestion returns the question for an id', () => {
  expect(getPromptQuestion('perfect_sunday')).toBe('A perfect Sunday');
});

test('getPromptQuestion throws an error that names an unknown id', () => {
  expect(() => getPromptQuestion('unknown_prompt')).toThrow('"unknown_prompt"');
});
