import { BOOST_DURATION_MS, BOOST_INTERVAL_MS, HOUR_MS, MINUTE_MS } from '@overlap/domain';
import { createMember } from '../../../test/factories.ts';
import { getBillingStatus } from '../../../test/features/billing.ts';
import { listCards, startBoost } from '../../../test/features/discovery.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

async function createBoostedMember() {
  const member = await createMember(server, { isPremium: true });
  await startBoost(member);
  return member;
}

test('a free member cannot boost', async () => {
  const response = await startBoost(await createMember(server));

  expect(response.json().code).toBe('premium_required');
});

test('a boost lasts 30 minutes', async () => {
  const response = await startBoost(await createMember(server, { isPremium: true }));

  expect(response.json().boost.remainingMs).toBe(30 * MINUTE_MS);
});

test('a boosted member ranks above a more compatible one', async () => {
  const viewer = await createMember(server);
  await createMember(server, { name: 'Compatible' });
  const member = await createMember(server, {
    name: 'Boosted',
    goals: ['casual'],
    isPremium: true,
  });

  await startBoost(member);

  expect(await listCards(viewer)).toMatchObject([{ name: 'Boosted' }, { name: 'Compatible' }]);
});

test('a retry during a boost does not extend it', async () => {
  const member = await createBoostedMember();
  const { nextAvailableAt } = (await getBillingStatus(member)).boost;
  server.clock.advanceTime(10 * MINUTE_MS);

  const response = await startBoost(member);

  expect(response.json().boost.nextAvailableAt).toBe(nextAvailableAt);
});

test('concurrent requests start one boost', async () => {
  const member = await createMember(server, { isPremium: true });

  const responses = await Promise.all(Array.from({ length: 8 }, () => startBoost(member)));

  expect(new Set(responses.map((response) => response.json().boost.nextAvailableAt)).size).toBe(1);
});

test('an ended boost reports when the next one is available', async () => {
  const member = await createBoostedMember();

  server.clock.advanceTime(BOOST_DURATION_MS);

  const { boost } = await getBillingStatus(member);
  expect(boost).toEqual({ remainingMs: 0, nextAvailableAt: expect.any(String) });
});

test('a second boost within a week is refused', async () => {
  const member = await createBoostedMember();
  server.clock.advanceTime(BOOST_INTERVAL_MS - HOUR_MS);

  expect((await startBoost(member)).json().code).toBe('boost_unavailable');
});

test('a boost is available a week after the previous one started', async () => {
  const member = await createBoostedMember();
  server.clock.advanceTime(BOOST_INTERVAL_MS);

  expect((await startBoost(member)).json().boost.remainingMs).toBe(BOOST_DURATION_MS);
});
