import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';

const server = setUpServer();

/** Spends a free member's daily Super Like, and presses Super Like on the next card. */
async function exceedSuperLikeLimit() {
  const member = await server.createMember();
  const firstRecipient = await server.createMember();
  await server.createMember({ name: 'Cleo' });
  await server.createApiClient(member).PUT('/v1/swipes/{userId}', {
    params: { path: { userId: firstRecipient.id } },
    body: { kind: 'super_like' },
  });
  const phone = await launchApp(server, member);
  await phone.press('Super Like');
  return phone;
}

function listSuperLikes() {
  return server.query("select from swipes where kind = 'super_like'");
}

test('a second Super Like in a day opens the paywall with the reset time', async () => {
  const phone = await exceedSuperLikeLimit();

  expect(await phone.findByText("You've used today's Super Like")).toBeOnTheScreen();
  expect(phone.getByText(/^Your limit resets at \d/)).toBeOnTheScreen();
});

test('the interrupted Super Like succeeds after a purchase', async () => {
  const phone = await exceedSuperLikeLimit();

  await phone.press('Subscribe');

  await waitFor(async () => expect(await listSuperLikes()).toHaveLength(2));
  expect(await phone.findByText(/No one new nearby/)).toBeOnTheScreen();
});

test('closing the paywall keeps the card for another action', async () => {
  const phone = await exceedSuperLikeLimit();

  await phone.press('Close');
  await phone.press('Like');

  await waitFor(async () =>
    expect(await server.query('select kind from swipes order by created_at')).toEqual([
      { kind: 'super_like' },
      { kind: 'like' },
    ]),
  );
});
