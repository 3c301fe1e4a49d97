import { setUpServer } from '../harness/acceptance-server.ts';
import { launchInPrivacy, listCardIds } from '../support/privacy.ts';

const CONTACT_NUMBER = '+14155550123';

const server = setUpServer();

async function submitContact(identifierText: string) {
  const member = await server.createMember();
  const phone = await launchInPrivacy(server, member);
  await phone.press('Hide from people I know');
  await phone.findByText(/covers only the numbers and emails you enter.*Incognito covers everyone/);
  await phone.press('Add someone');
  await phone.typeText('Their phone number or email', identifierText);
  await phone.typeText('Label (optional)', 'Aunt Rosa');
  await phone.press('Hide my profile');
  return { member, phone };
}

test('a number typed without a prefix hides the member from its owner, who signs up later', async () => {
  const { phone } = await submitContact('(415) 555-0123');
  await phone.findByText('•••23');

  const contact = await server.createMember({ identifier: CONTACT_NUMBER });

  expect(await listCardIds(server, contact)).toEqual([]);
});

test('removing the entry lets the contact see the member again', async () => {
  const contact = await server.createMember({ identifier: CONTACT_NUMBER });
  const { member, phone } = await submitContact(CONTACT_NUMBER);

  await phone.press('Stop hiding from Aunt Rosa');
  await phone.pressDialogButton('Stop hiding');
  await phone.findByText('No one yet');

  expect(await listCardIds(server, contact)).toEqual([member.id]);
});

test('an incomplete number is explained beside the field', async () => {
  const { phone } = await submitContact('555 01');

  expect(await phone.findByText(/Enter one email or one full number/)).toBeOnTheScreen();
});
