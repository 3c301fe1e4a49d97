import { HOUR_MS } from '@overlap/domain';
import { setUpServer } from '../harness/acceptance-server.ts';
import { createConfirmedDate, launchDatesTab } from '../support/dates.ts';

const server = setUpServer();

async function createFinishedDate() {
  const { member, partner, slot } = await createConfirmedDate(server);
  await server.advanceTime(Date.parse(slot) + 2 * HOUR_MS - Date.now());
  return { member, partner };
}

test('two yes answers make the date met and raise both trust scores by 5', async () => {
  const { member, partner } = await createFinishedDate();
  const phone = await launchDatesTab(server, member);
  const partnerPhone = await launchDatesTab(server, partner);

  await phone.press('Yes, we met');
  await phone.findByText('Waiting for Ben to confirm you met');
  await partnerPhone.press('Yes, we met');

  expect(await phone.findByText('You and Ben met')).toBeOnTheScreen();
  expect(await partnerPhone.findByText('You and Ana met')).toBeOnTheScreen();
  expect(await server.query('select trust_score from users')).toEqual([
    { trust_score: 55 },
    { trust_score: 55 },
  ]);
});

test("the chat's card keeps waiting after the partner answers no", async () => {
  const { member, partner } = await createFinishedDate();
  const partnerPhone = await launchDatesTab(server, partner);
  await partnerPhone.findByText(/Your answer is private/);
  await partnerPhone.press('No');
  await partnerPhone.findByText("You didn't meet");

  const phone = await launchDatesTab(server, member);
  await phone.press('Message Ben');
  await phone.findByLabelText('Plan a date');
  await phone.press('Yes, we met');

  expect(await phone.findByText('Waiting for Ben to confirm you met')).toBeOnTheScreen();
});

test('the prompt leads to a new journal note', async () => {
  const { member } = await createFinishedDate();
  const phone = await launchDatesTab(server, member);

  await phone.press('Private note');

  expect(await phone.findByLabelText('Note')).toHaveDisplayValue('');
});

test('the prompt leads to a report of the partner', async () => {
  const { member } = await createFinishedDate();
  const phone = await launchDatesTab(server, member);

  await phone.press('Report');

  expect(await phone.findByRole('button', { name: 'Send report' })).toBeOnTheScreen();
});
