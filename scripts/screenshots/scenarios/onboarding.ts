import { renderDemoPortrait } from '../../../apps/server/dev/demo-profiles/index.ts';
import type { PreviewPage } from '../preview-page.ts';
import type { Scenario } from '../scenario.ts';

const PROMPT_ANSWERS = [
  ['A perfect Sunday', 'A long ridge walk, then cooking for too many people.'],
  ['My simple pleasures', 'The first coffee, before anyone else is awake.'],
  ['When it rains all day', 'Soup on the stove and a jigsaw on the floor.'],
] as const;

async function captureBasics(app: PreviewPage): Promise<void> {
  await app.capture('onboarding-basics', "Let's start with you");
  await app.press('Next');
  await app.capture('onboarding-basics-errors', 'Tell us your name.');
  await app.typeText('First name', 'Maya');
  await app.press('Birthdate');
  await app.typeText('Picker value', '1995-06-15');
  await app.press('Use this value');
  await app.press('Woman');
  await app.press('Bisexual');
  await app.press('Next');
  await app.capture('onboarding-age-confirmation', /^Are you \d+/);
  await app.press(/^Yes, I'm/);
}

async function capturePhotos(app: PreviewPage): Promise<void> {
  const portraits = [0, 1, 2].map((index) => renderDemoPortrait(4, 'woman', 31, index));
  await app.press('Add photo 1');
  await app.chooseFiles('Choose from gallery', await Promise.all(portraits));
  await app.page.getByLabel('Photo 3, In review').waitFor();
  await app.capture('onboarding-photos', 'Show who you are');
  await app.press('Next');
}

async function captureAbout(app: PreviewPage): Promise<void> {
  await app.typeText('Bio', 'Nurse on weekdays. I love hiking, live jazz and baking for friends.');
  await app.press('Add interests');
  await app.typeText('Search interests', 'games');
  await app.press('Board games');
  await app.capture('onboarding-interests', 'Results');
  await app.press('Done');
  for (const [index, [question, answer]] of PROMPT_ANSWERS.entries()) {
    await app.press(`Prompt ${index + 1}`);
    if (index === 0) {
      await app.capture('onboarding-prompts', 'Everyday life');
    }
    await app.press(question);
    await app.typeText(`Answer ${index + 1}`, answer);
  }
  await app.page.getByText('Add interests').scrollIntoViewIfNeeded();
  await app.capture('onboarding-answers', 'Hiking');
  await app.page.getByText('In your own words', { exact: true }).scrollIntoViewIfNeeded();
  await app.capture('onboarding-about', 'Answer 1');
  await app.press('Next');
}

async function captureGoals(app: PreviewPage): Promise<void> {
  await app.press('Marriage');
  await app.capture('onboarding-goals', 'What are you looking for?');
  await app.press('Social protection');
  await app.page.getByText('Privacy and safety').scrollIntoViewIfNeeded();
  await app.capture('onboarding-social-protection', 'This goal stays private');
  await app.press('Next');
  await app.capture('onboarding-goals-errors', 'Choose your city.');
  await app.press('Men');
  await app.press('Use my location');
  await app.capture('onboarding-location-denied', 'Location access is off');
  await app.press('City');
  await app.typeText('Search cities', 'Oakl');
  await app.capture('onboarding-city-search', 'Oakland');
  await app.press('Oakland, California, United States');
  await app.press('Next');
}

export async function captureScreens({ createDemoMember, openApp }: Scenario): Promise<void> {
  const member = await createDemoMember({ onboardingStep: 0 });
  const app = await openApp(member, { 'permission/location': 'denied' });
  await captureBasics(app);
  await capturePhotos(app);
  await captureAbout(app);
  await app.capture('onboarding-lifestyle', 'How do you live?');
  await app.press('Next');
  await app.capture('onboarding-values', 'What matters most to you?');
  await app.press('Next');
  await captureGoals(app);
  await app.press('You');
  await app.capture('you-photos-pending', 'Trust score');
}
