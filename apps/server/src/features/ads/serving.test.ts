import { randomUUID } from 'node:crypto';
import { createMember, type TestMember } from '../../../test/factories.ts';
import { deleteUserRow } from '../../../test/features/accounts.ts';
import { addAd } from '../../../test/features/ads.ts';
import { runAdminCommand } from '../../../test/run-admin-command.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

async function getNextAd(member: TestMember) {
  return (await member.get('/v1/ads/next')).json().ad;
}

function recordImpression(
  member: TestMember,
  adId: string,
  { idempotencyKey = randomUUID(), isTapped = false } = {},
) {
  return member.put(`/v1/ads/${adId}/impressions/${idempotencyKey}`, { isTapped });
}

function reportAd(member: TestMember, adId: string, reason = 'misleading') {
  return member.put(`/v1/ads/${adId}/report`, { reason });
}

async function listAds() {
  return (await runAdminCommand(server, 'list-ads')).rows;
}

test('a free member receives an ad', async () => {
  const id = await addAd(server, { title: 'Tea', body: 'For two', link: 'https://example.com/a' });

  expect(await getNextAd(await createMember(server))).toEqual({
    id,
    title: 'Tea',
    body: 'For two',
    linkUrl: 'https://example.com/a',
    linkHost: 'example.com',
    imageUrl: null,
  });
});

test('a premium member receives no ad', async () => {
  await addAd(server);

  expect(await getNextAd(await createMember(server, { isPremium: true }))).toBeNull();
});

test('a retired ad is not served', async () => {
  await runAdminCommand(server, 'retire-ad', await addAd(server));

  expect(await getNextAd(await createMember(server))).toBeNull();
});

test('an unseen ad precedes a seen one', async () => {
  const member = await createMember(server);
  await recordImpression(member, await addAd(server));
  const unseenAdId = await addAd(server);

  expect((await getNextAd(member)).id).toBe(unseenAdId);
});

test('a reported ad is hidden from the reporter only', async () => {
  const adId = await addAd(server);
  const reporter = await createMember(server);

  await reportAd(reporter, adId);

  expect(await getNextAd(reporter)).toBeNull();
  expect((await getNextAd(await createMember(server))).id).toBe(adId);
});

test('a repeated impression counts once', async () => {
  const adId = await addAd(server);
  const member = await createMember(server);
  const idempotencyKey = randomUUID();

  await Promise.all([
    recordImpression(member, adId, { idempotencyKey }),
    recordImpression(member, adId, { idempotencyKey }),
  ]);

  expect(await listAds()).toMatchObject([{ impressions: 1, taps: 0 }]);
});

test('an impression that arrives after its tap keeps the tap', async () => {
  const adId = await addAd(server);
  const member = await createMember(server);
  const idempotencyKey = randomUUID();
  await recordImpression(member, adId, { idempotencyKey, isTapped: true });

  await recordImpression(member, adId, { idempotencyKey });

  expect(await listAds()).toMatchObject([{ impressions: 1, taps: 1 }]);
});

test('reports are counted by reason, once for each member', async () => {
  const adId = await addAd(server);
  const member = await createMember(server);

  await reportAd(member, adId, 'misleading');
  await reportAd(member, adId, 'misleading');
  await reportAd(await createMember(server), adId, 'offensive');

  expect(await listAds()).toMatchObject([{ reports: '1 offensive, 1 misleading' }]);
});

test("the purge of a member keeps an ad's totals", async () => {
  const adId = await addAd(server);
  const member = await createMember(server);
  await recordImpression(member, adId, { isTapped: true });
  await reportAd(member, adId);

  await deleteUserRow(server, member);

  expect(await listAds()).toMatchObject([{ impressions: 1, taps: 1, reports: '1 misleading' }]);
});

test.each([recordImpression, reportAd])('%p answers 404 for an unknown ad', async (sendRequest) => {
  const response = await sendRequest(await createMember(server), randomUUID());

  expect(response.statusCode).toBe(404);
});
