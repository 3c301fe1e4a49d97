import { addDuration, DAY_MS, formatDateSlot, HOUR_MS } from '@overlap/domain';
import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { createFakeServices } from '../harness/fake-services.ts';
import { launchApp } from '../harness/phone.tsx';
import { openChat } from '../support/chat.ts';
import {
  addSlot,
  buildSlot,
  createConfirmedDate,
  DATE_PLACE,
  DATE_TITLE,
  launchDatesTab,
  openPlanner,
  proposeDateByApi,
} from '../support/dates.ts';
import { submitAndDropResponse } from '../support/network.ts';
import { readStorage } from '../support/storage.ts';

const server = setUpServer();

test('accepting the second of two slots confirms the date and exports that slot', async () => {
  const { member, partner } = await server.createMatchedPair();
  const secondSlot = buildSlot(3);
  const phone = await launchApp(server, member);
  await openPlanner(phone);
  await phone.typeText('What', DATE_TITLE);
  await phone.typeText('Where', DATE_PLACE);
  await addSlot(phone, buildSlot(2));
  await addSlot(phone, secondSlot);
  await phone.press('Suggest this date');

  const partnerPhone = await launchApp(server, partner);
  await openChat(partnerPhone, 'Ana');
  await partnerPhone.press(formatDateSlot(secondSlot));
  await partnerPhone.press('Accept');
  await phone.findByText('Date confirmed');
  await phone.press('Add to calendar');

  await phone.findByText('Added to your calendar.');
  expect(phone.services.calendar.openEventEditor).toHaveBeenCalledWith({
    title: DATE_TITLE,
    location: DATE_PLACE,
    startTime: new Date(secondSlot),
    endTime: addDuration(new Date(secondSlot), 2 * HOUR_MS),
  });
});

test("a counter reaches the proposer's Dates tab and its badge", async () => {
  const pair = await server.createMatchedPair();
  await proposeDateByApi(server, pair);
  const newSlot = buildSlot(5);
  const phone = await launchDatesTab(server, pair.member);
  const partnerPhone = await launchDatesTab(server, pair.partner);

  await partnerPhone.press('New times');
  await addSlot(partnerPhone, newSlot);
  await partnerPhone.press('Suggest these times');

  expect(await phone.findByRole('radio', { name: formatDateSlot(newSlot) })).toBeOnTheScreen();
  expect(await phone.findByLabelText('Dates, 1 new')).toBeOnTheScreen();
});

test('the recipient declines a proposal', async () => {
  const pair = await server.createMatchedPair();
  await proposeDateByApi(server, pair);
  const phone = await launchDatesTab(server, pair.partner);

  await phone.press('Decline');
  await phone.pressDialogButton('Decline');

  expect(await phone.findByText('You declined this date')).toBeOnTheScreen();
});

test('a proposal whose slots have passed cannot be accepted', async () => {
  const pair = await server.createMatchedPair();
  await proposeDateByApi(server, pair);
  await server.advanceTime(3 * DAY_MS);

  const phone = await launchDatesTab(server, pair.partner);

  await phone.findByText('This time has passed');
  expect(phone.queryByText('Accept')).toBeNull();
});

test('cancelling a date tells the partner which time is off', async () => {
  const { member, partner, slot } = await createConfirmedDate(server);
  const partnerPhone = await launchDatesTab(server, partner);
  await partnerPhone.findByText('Date confirmed');
  const phone = await launchDatesTab(server, member);

  await phone.press('Cancel date');
  await phone.pressDialogButton('Cancel date');

  const expectedText = `Your plan for ${formatDateSlot(slot)} is off.`;
  expect(await partnerPhone.findByText(expectedText)).toBeOnTheScreen();
});

test('an idea from a shared interest fills in the title', async () => {
  const { member } = await server.createMatchedPair();
  const phone = await launchApp(server, member);
  await openPlanner(phone);

  await phone.press('A morning hike with a view');

  expect(await phone.findByLabelText('What')).toHaveDisplayValue('A morning hike with a view');
});

test('a draft with a pin survives a restart and is sent whole', async () => {
  const { member } = await server.createMatchedPair();
  const slot = buildSlot(2);
  const phone = await launchApp(server, member);
  await openPlanner(phone);
  await phone.typeText('What', DATE_TITLE);
  await phone.typeText('Where', DATE_PLACE);
  await phone.press('Add a map pin');
  await phone.press('Map');
  await phone.press('Done');
  await addSlot(phone, slot);

  await phone.restartApp();
  await openPlanner(phone);
  await phone.press('Suggest this date');

  await phone.findByLabelText('Open in Maps');
  expect(await server.query('select title, place, slots from date_plans')).toEqual([
    { title: DATE_TITLE, place: DATE_PLACE, slots: [new Date(slot)] },
  ]);
});

test('the end of the match discards its draft', async () => {
  const { member, partner, matchId } = await server.createMatchedPair();
  const phone = await launchApp(server, member);
  await openPlanner(phone);
  await phone.typeText('What', DATE_TITLE);
  await waitFor(() => expect(readStorage(phone)).toContain(DATE_TITLE));

  await server
    .createApiClient(partner)
    .DELETE('/v1/matches/{matchId}', { params: { path: { matchId } } });

  await waitFor(() => expect(readStorage(phone)).not.toContain(DATE_TITLE));
});

test('a proposal without a time is explained beside the field', async () => {
  const { member } = await server.createMatchedPair();
  const phone = await launchApp(server, member);
  await openPlanner(phone);

  await phone.press('Suggest this date');

  expect(await phone.findByText('Suggest at least one time.')).toBeOnTheScreen();
});

test('a build without maps offers no pin', async () => {
  const { member } = await server.createMatchedPair();
  const services = { ...createFakeServices(server), PinMap: undefined };
  const phone = await launchApp(server, member, services);

  await openPlanner(phone);

  await phone.findByLabelText('Where');
  expect(phone.queryByText('Add a map pin')).toBeNull();
});

test('a draft that is sent again after a lost response creates one plan', async () => {
  const phone = await launchApp(server, (await server.createMatchedPair()).member);
  await openPlanner(phone);
  await phone.typeText('What', DATE_TITLE);
  await phone.typeText('Where', DATE_PLACE);
  await addSlot(phone, buildSlot(2));
  await submitAndDropResponse(phone, 'Suggest this date', '/date-plans');

  await phone.restartApp();
  await openPlanner(phone);
  await phone.press('Suggest this date');

  await phone.findByLabelText('Message');
  expect(await server.query('select from date_plans')).toHaveLength(1);
});

test('the place of a date is readable after an offline start, without an earlier visit to the tab', async () => {
  const phone = await launchApp(server, (await createConfirmedDate(server)).member);
  await waitFor(() => expect(readStorage(phone)).toContain(DATE_PLACE));

  await phone.setOnline(false);
  await phone.restartApp();
  await phone.press(/^Dates/);

  expect(await phone.findByText(DATE_PLACE)).toBeOnTheScreen();
});
