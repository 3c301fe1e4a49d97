import { formatDateSlot } from '@overlap/domain';
import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { createConfirmedDate, DATE_PLACE, DATE_TITLE, launchDatesTab } from '../support/dates.ts';

const server = setUpServer();

test('sharing a confirmed date says who, where and when', async () => {
  const pin = { latitude: 37.8044, longitude: -122.2581 };
  const { member, slot } = await createConfirmedDate(server, { pin });
  const phone = await launchDatesTab(server, member);

  await phone.press('Share with a friend');

  const expectedText = [
    "So you know where I am: I'm meeting Ben.",
    `What: ${DATE_TITLE}`,
    `When: ${formatDateSlot(slot)}`,
    `Where: ${DATE_PLACE}`,
    'https://www.google.com/maps/search/?api=1&query=37.8044%2C-122.2581',
  ].join('\n');
  await waitFor(() => expect(phone.services.device.shareText).toHaveBeenCalledWith(expectedText));
});

test('a phone without a calendar editor is directed to the calendar file', async () => {
  const { member } = await createConfirmedDate(server);
  const phone = await launchDatesTab(server, member);
  phone.services.calendar.openEventEditor.mockRejectedValue(new Error('no editor is installed'));

  await phone.press('Add to calendar');

  expect(await phone.findByText(/Try the calendar file instead/)).toBeOnTheScreen();
});

test('the calendar file opens without a session', async () => {
  const { member } = await createConfirmedDate(server);
  const phone = await launchDatesTab(server, member);
  let content = '';
  phone.services.device.openUrl.mockImplementation(async (url) => {
    content = await (await fetch(url)).text();
  });

  await phone.press('Calendar file');

  await waitFor(() => expect(content).toContain(`SUMMARY:${DATE_TITLE}`));
});
