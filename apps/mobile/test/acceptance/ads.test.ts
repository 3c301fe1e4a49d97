import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';

const AD_FREQUENCY = 2;
const server = setUpServer({ adFrequency: AD_FREQUENCY });

function insertAd() {
  return server.query(
    `insert into ads (id, title, body, link_url, created_at)
     values (gen_random_uuid(), 'Pottery for two', 'Clay included.', 'https://example.com/', now())`,
  );
}

/** Passes `AD_FREQUENCY` cards, which leaves one. */
async function passCards({ isPremium = false } = {}) {
  await Promise.all(Array.from({ length: AD_FREQUENCY + 1 }, () => server.createMember()));
  const phone = await launchApp(server, await server.createMember({ isPremium }));
  for (let passCount = 1; passCount <= AD_FREQUENCY; passCount++) {
    await phone.press('Pass');
    await waitFor(async () =>
      expect(await server.query('select from swipes')).toHaveLength(passCount),
    );
  }
  return phone;
}

test('a free member sees a sponsored card after the configured number of cards', async () => {
  await insertAd();

  const phone = await passCards();

  expect(phone.getByText('Sponsored')).toBeOnTheScreen();
  await phone.press('Continue');
  expect(await phone.findByRole('button', { name: 'Pass' })).toBeEnabled();
});

test('a tap opens the link and marks the impression', async () => {
  await insertAd();
  const phone = await passCards();

  await phone.press('Visit example.com');

  await waitFor(async () =>
    expect(await server.query('select is_tapped from ad_impressions')).toEqual([
      { is_tapped: true },
    ]),
  );
  expect(phone.services.device.openUrl).toHaveBeenCalledWith('https://example.com/');
});

test('a reported ad is dismissed', async () => {
  await insertAd();
  const phone = await passCards();

  await phone.press('Report this ad');
  await phone.pressMenuItem('Misleading or a scam');

  await phone.findByRole('button', { name: 'Pass' });
  expect(await server.query('select reason from ad_reports')).toEqual([{ reason: 'misleading' }]);
});

test('without an ad, Discover continues', async () => {
  const phone = await passCards();

  expect(phone.getByRole('button', { name: 'Pass' })).toBeEnabled();
});

test('a swipe that the paywall refuses does not count toward an ad', async () => {
  await insertAd();
  await Promise.all([server.createMember(), server.createMember()]);
  const phone = await launchApp(server, await server.createMember());
  await phone.press('Super Like');
  await phone.findByText(/0 Super Likes left/);

  await phone.press('Super Like');
  await phone.press('Close');

  expect(await phone.findByRole('button', { name: 'Pass' })).toBeEnabled();
});
