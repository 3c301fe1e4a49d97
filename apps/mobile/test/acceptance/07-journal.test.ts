import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp, signInWithEmail, signOut } from '../harness/phone.tsx';
import { openChat } from '../support/chat.ts';
import { NOTE, openAllNotes, saveNoteByApi, typeNewNote } from '../support/journal.ts';

const server = setUpServer();

async function launchAndSaveNote(author: { id: string; token: string }) {
  const phone = await launchApp(server, author);
  await openChat(phone, 'Ben');
  await typeNewNote(phone);
  await phone.press('Save');
  await phone.findByText(NOTE.body);
  return phone;
}

const NOTE_CARD_LABEL = new RegExp(`^${NOTE.title},`);

async function launchWithSavedNote() {
  const { member, partner, matchId } = await server.createMatchedPair();
  await saveNoteByApi(server, member, matchId);
  const phone = await launchApp(server, member);
  await openAllNotes(phone);
  await phone.findByText(NOTE.body);
  return { phone, member, partner };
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

test('an edit appears in the list', async () => {
  const { phone } = await launchWithSavedNote();

  await phone.press(NOTE_CARD_LABEL);
  await phone.typeText('Note', 'The class is on Tuesdays.');
  await phone.press('Save');

  expect(await phone.findByText('The class is on Tuesdays.')).toBeOnTheScreen();
  expect(phone.queryByText(NOTE.body)).toBeNull();
});

test('a note is deleted only after confirmation', async () => {
  const { phone } = await launchWithSavedNote();
  await phone.press(NOTE_CARD_LABEL);

  await phone.press('Delete note');
  await phone.pressDialogButton('Cancel');
  await phone.press('Delete note');
  expect(await server.query('select from journal_notes')).toHaveLength(1);

  await phone.pressDialogButton('Delete');
  await phone.findByText('No notes yet');
  expect(await server.query('select from journal_notes')).toHaveLength(0);
});

test('a draft survives a failed save and a restart', async () => {
  const { member } = await server.createMatchedPair();
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');
  await typeNewNote(phone);

  await phone.setOnline(false);
  await phone.press('Save');
  await phone.findByText(/^Not saved yet/);
  await phone.restartApp();
  await openAllNotes(phone);
  await phone.press('Continue');

  expect(await phone.findByLabelText('Note')).toHaveDisplayValue(NOTE.body);
});

test("a note loaded on the You tab is readable offline in its match's journal", async () => {
  const { phone } = await launchWithSavedNote();

  await phone.setOnline(false);
  await phone.restartApp();
  await openAllNotes(phone);
  await phone.press('Notes about Ben');
  await phone.press(NOTE_CARD_LABEL);

  expect(await phone.findByLabelText('Note')).toHaveDisplayValue(NOTE.body);
});

test("a draft can be saved after the partner's purge", async () => {
  const { member, partner } = await server.createMatchedPair();
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');
  await typeNewNote(phone);

  await server.query('delete from users where id = $1', [partner.id]);
  await phone.restartApp();
  await openAllNotes(phone);
  await phone.press('Continue');
  await phone.press('Save');

  expect(await phone.findByText(NOTE.body)).toBeOnTheScreen();
});
