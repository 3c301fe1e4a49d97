import { DAY_MS } from '@overlap/domain';
import { createMatchedPair, type TestMember } from '../../../test/factories.ts';
import {
  buildProposal,
  buildSlot,
  createConfirmedDate,
  createFinishedDate,
  createProposedDate,
  sendProposal,
} from '../../../test/features/date-plans.ts';
import { endMatches } from '../../../test/features/matches.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

async function listNonEmptySections(member: TestMember) {
  const sections = [];
  for (const section of ['unanswered', 'upcoming', 'past']) {
    const { items } = (await member.get(`/v1/date-plans?section=${section}`)).json();
    if (items.length > 0) {
      sections.push(section);
    }
  }
  return sections;
}

test('a proposal is unanswered for its recipient and upcoming for its proposer', async () => {
  const { member, partner } = await createProposedDate(server);

  expect(await listNonEmptySections(partner)).toEqual(['unanswered']);
  expect(await listNonEmptySections(member)).toEqual(['upcoming']);
});

test('a proposal whose slots have passed is past for its proposer', async () => {
  const { member } = await createProposedDate(server);
  server.clock.advanceTime(3 * DAY_MS);

  expect(await listNonEmptySections(member)).toEqual(['past']);
});

test('a confirmed date is upcoming', async () => {
  const { partner } = await createConfirmedDate(server);

  expect(await listNonEmptySections(partner)).toEqual(['upcoming']);
});

test('a declined proposal is past', async () => {
  const { partner, path } = await createProposedDate(server);
  await partner.post(`${path}/decline`, { revision: 0 });

  expect(await listNonEmptySections(partner)).toEqual(['past']);
});

test('a meeting answer moves the plan to past for its author only', async () => {
  const { member, partner, path } = await createFinishedDate(server);

  await member.put(`${path}/meeting-answer`, { hasMet: false });

  expect(await listNonEmptySections(member)).toEqual(['past']);
  expect(await listNonEmptySections(partner)).toEqual(['unanswered']);
});

test('an expired prompt is past before its job runs', async () => {
  const { member } = await createFinishedDate(server);
  server.clock.advanceTime(7 * DAY_MS);

  expect(await listNonEmptySections(member)).toEqual(['past']);
});

test('the plans of an ended match are in no section', async () => {
  const { member } = await createConfirmedDate(server);
  await endMatches(server, member);

  expect(await listNonEmptySections(member)).toEqual([]);
});

test('an item names the partner', async () => {
  const { member, partner, datePlan } = await createConfirmedDate(server);

  const { items } = (await member.get('/v1/date-plans?section=upcoming')).json();

  expect(items).toMatchObject([{ datePlan, partner: { id: partner.id, name: partner.name } }]);
});

test('upcoming dates are paginated, soonest first', async () => {
  const { member, matchId } = await createMatchedPair(server);
  for (const dayOffset of [3, 1, 2]) {
    const overrides = { title: `Day ${dayOffset}`, slots: [buildSlot(server, dayOffset)] };
    await sendProposal(member, matchId, buildProposal(server, overrides));
  }
  const url = '/v1/date-plans?section=upcoming&limit=2';

  const firstPage = (await member.get(url)).json();
  const secondPage = (await member.get(`${url}&cursor=${firstPage.nextCursor}`)).json();

  const titles = [...firstPage.items, ...secondPage.items].map((item) => item.datePlan.title);
  expect(titles).toEqual(['Day 1', 'Day 2', 'Day 3']);
});

test("the count covers only the member's unanswered plans", async () => {
  const { member, partner } = await createProposedDate(server);
  const url = '/v1/date-plans/unanswered-count';

  expect((await partner.get(url)).json()).toEqual({ unansweredCount: 1 });
  expect((await member.get(url)).json()).toEqual({ unansweredCount: 0 });
});
