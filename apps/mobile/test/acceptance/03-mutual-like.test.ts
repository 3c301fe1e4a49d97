import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchAppWithPush } from '../support/push.ts';

const server = setUpServer();

async function exchangeLikes() {
  const ana = await server.createMember({ name: 'Ana' });
  const ben = await server.createMember({ name: 'Ben' });
  const anaPhone = await launchAppWithPush(server, ana);
  const benPhone = await launchAppWithPush(server, ben);
  await anaPhone.press('Like');
  await waitFor(async () => expect(await server.query('select from swipes')).toHaveLength(1));
  await benPhone.press('Like');
  await benPhone.findByText("It's a match");
  return { anaPhone, benPhone };
}

test('a mutual like displays the match on both phones', async () => {
  const { anaPhone, benPhone } = await exchangeLikes();

  await benPhone.press('Keep browsing');
  await benPhone.press(/^Matches/);
  await anaPhone.press(/^Matches/);

  expect(await benPhone.findByLabelText(/^Chat with Ana/)).toBeOnTheScreen();
  expect(await anaPhone.findByLabelText(/^Chat with Ben/)).toBeOnTheScreen();
});

test('a mutual like sends one push to each phone', async () => {
  const { anaPhone, benPhone } = await exchangeLikes();

  await server.runDueJobs();

  const deviceTokens = (await server.listPushes()).map((push) => push.deviceToken);
  const expectedTokens: string[] = [anaPhone, benPhone].map(
    (phone) => phone.services.push.deviceToken,
  );
  expect(deviceTokens.sort()).toEqual(expectedTokens.sort());
});
