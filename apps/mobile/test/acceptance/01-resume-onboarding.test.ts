import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp, signInWithEmail } from '../harness/phone.tsx';
import { completeAbout, completeBasics, completePhotos } from '../support/onboarding.ts';

const server = setUpServer();

test('a restart after three chapters resumes at chapter 4 with the earlier answers', async () => {
  const phone = await launchApp(server);
  await signInWithEmail(server, phone, 'maya@example.com');
  await completeBasics(phone);
  await completePhotos(phone);
  await completeAbout(phone);
  await phone.findByText('Chapter 4 of 6 · Lifestyle');

  await phone.restartApp();

  expect(await phone.findByText('Chapter 4 of 6 · Lifestyle')).toBeOnTheScreen();
  await phone.press('Previous chapter');
  expect(await phone.findByLabelText('Bio')).toHaveDisplayValue('I love trekking and jazz.');
  await phone.press('Previous chapter');
  expect(await phone.findAllByLabelText(/^Photo \d, In review/)).toHaveLength(2);
  await phone.press('Previous chapter');
  expect(await phone.findByLabelText('First name')).toHaveDisplayValue('Maya');
});

test('an unsaved answer survives a restart without a connection', async () => {
  const phone = await launchApp(server, await server.createMember({ onboardingStep: 2 }));
  await phone.typeText('Bio', 'Half a thought');

  await phone.setOnline(false);
  await phone.restartApp();

  expect(await phone.findByLabelText('Bio')).toHaveDisplayValue('Half a thought');
});
