import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';

const EMPTY_MESSAGE = 'No one new nearby — widen your filters.';
const server = setUpServer();

async function launchWithTwoCards() {
  await server.createMember({ name: 'Cleo', goals: ['friendship'] });
  await server.createMember({ name: 'Ben' });
  const phone = await launchApp(server, await server.createMember());
  await phone.findByLabelText("View Ben's profile");
  return phone;
}

test('cards appear in order of compatibility, and then the empty state', async () => {
  const phone = await launchWithTwoCards();

  await phone.press('Like');
  await phone.findByLabelText("View Cleo's profile");
  await phone.press('Pass');

  expect(await phone.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('a like that fails brings its card back', async () => {
  const phone = await launchWithTwoCards();
  phone.services.network.setServerReachable(false);

  await phone.press('Like');
  await phone.findByText("We couldn't reach the server. Please try again.");

  expect(await phone.findByLabelText("View Ben's profile")).toBeOnTheScreen();
});

test('cached cards are read-only offline, also after a restart', async () => {
  const phone = await launchWithTwoCards();

  await phone.setOnline(false);
  await phone.restartApp();
  await phone.press('Next profile');
  await phone.press("View Cleo's profile");

  expect(await phone.findByLabelText('Like Cleo')).toBeDisabled();
});

test('a goal filter replaces the cards', async () => {
  const phone = await launchWithTwoCards();

  await phone.press('Filters');
  await phone.press('Friendship');
  await phone.press('Apply filters');

  expect(await phone.findByLabelText("View Cleo's profile")).toBeOnTheScreen();
});

test('a premium member can filter for verified members', async () => {
  await server.createMember({ name: 'Ben' });
  const phone = await launchApp(server, await server.createMember({ isPremium: true }));

  await phone.press('Filters');
  await phone.setValue('Verified only', true);
  await phone.press('Apply filters');

  expect(await phone.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test("an axis of the radar displays both members' answers", async () => {
  await server.createMember({ name: 'Cleo', goals: ['friendship'] });
  const phone = await launchApp(server, await server.createMember({ goals: ['marriage'] }));

  await phone.press("View Cleo's profile");
  await phone.press('Goals, 0 out of 100');

  expect(await phone.findByLabelText('You: Marriage. Cleo: Friendship.')).toBeOnTheScreen();
});

test('blocking from the profile removes the card', async () => {
  const phone = await launchWithTwoCards();

  await phone.press("View Ben's profile");
  await phone.press('More options');
  await phone.pressMenuItem('Block');
  await phone.pressDialogButton('Block');

  expect(await phone.findByLabelText("View Cleo's profile")).toBeOnTheScreen();
});

test('a like lowers the displayed allowance', async () => {
  const phone = await launchWithTwoCards();

  await phone.press('Like');

  expect(await phone.findByText('49 likes and 1 Super Like left today')).toBeOnTheScreen();
});

test('a deck that runs out before its refill arrives is loading, not empty', async () => {
  const cardCount = 13;
  await Promise.all(Array.from({ length: cardCount }, () => server.createMember()));
  const phone = await launchApp(server, await server.createMember());
  await phone.findByLabelText('Like');
  // The refill never completes.
  jest
    .spyOn(phone.services.network, 'fetch')
    .mockImplementation((request, options) =>
      request.url.endsWith('/cards') ? new Promise(() => {}) : fetch(request, options),
    );

  for (let likeCount = 1; likeCount <= cardCount; likeCount++) {
    await phone.press('Like');
    await phone.findByText(`${50 - likeCount} likes and 1 Super Like left today`);
  }

  expect(phone.getByLabelText('Loading')).toBeOnTheScreen();
});

test('after a restart, a new and more compatible member precedes the cached card', async () => {
  await server.createMember({ name: 'Cleo', goals: ['friendship'] });
  const phone = await launchApp(server, await server.createMember());
  await phone.findByLabelText("View Cleo's profile");
  await server.createMember({ name: 'Ben' });

  await phone.restartApp();

  expect(await phone.findByLabelText("View Ben's profile")).toBeOnTheScreen();
});
