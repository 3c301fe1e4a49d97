import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';
import { sendSwipeByApi } from '../support/discovery.ts';

const server = setUpServer();

async function openLikedYou({ isPremium }: { isPremium: boolean }) {
  const member = await server.createMember({ isPremium });
  const liker = await server.createMember({ name: 'Ben' });
  await sendSwipeByApi(server, liker, member, 'like');
  const phone = await launchApp(server, member);
  await phone.press(/^Matches/);
  await phone.press('1 person liked you. See who');
  return phone;
}

test('a free member sees the count, which leads to the paywall', async () => {
  const phone = await openLikedYou({ isPremium: false });

  expect(await phone.findByRole('radio', { name: /Monthly/ })).toBeOnTheScreen();
  expect(phone.queryByText(/Ben\b/)).not.toBeOnTheScreen();
});

test('a premium member sees the liker and matches by liking back', async () => {
  const phone = await openLikedYou({ isPremium: true });

  await phone.press("View Ben's profile");
  await phone.press('Like Ben');

  expect(await phone.findByText("It's a match")).toBeOnTheScreen();
});
