import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp, signInWithEmail, signOut } from '../harness/phone.tsx';
import { openChat } from '../support/chat.ts';
import { NOTE, typeNewNote } from '../support/journal.ts';

const server = setUpServer();

async function launchAndSaveNote(author: { id: string; token: string }) {
  const phone = await launchApp(server, author);
  await openChat(phone, 'Ben');
  await typeNewNote(phone);
  await phone.press('Save');
  await phone.findByText(NOTE.body);
  return phone;
}

test('the partner does not see the note after signing in on the same phone', async () => {
  const { member, partner } = await server.createMatchedPair();
  const phone = await launchAndSaveNote(member);
  await phone.navigateBack();
  await phone.navigateBack();

  await signOut(phone);
  await signInWithEmail(server, phone, partner.identifier);
  await openChat(phone, 'Ana');
  await phone.press('Journal');

  expect(await phone.findByText('No notes yet')).toBeOnTheScreen();
  expect(phone.queryByText(NOTE.body)).toBeNull();
});

test('a direct database query returns the note to its author and nothing to the partner', async () => {
  const { member, partner } = await server.createMatchedPair();
  const statement = 'select title, body from journal_notes';

  await launchAndSaveNote(member);

  expect(await server.queryAsMember(member, statement)).toEqual([NOTE]);
  expect(await server.queryAsMember(partner, statement)).toHaveLength(0);
});
