import { addDuration, formatDateSlot, HOUR_MS } from '@overlap/domain';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';
import { openChat } from '../support/chat.ts';
import { addSlot, buildSlot, DATE_PLACE, DATE_TITLE, openPlanner } from '../support/dates.ts';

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
