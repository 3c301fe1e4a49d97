import { createMatch } from '../../../apps/server/test/factories.ts';
import { saveJournalNote } from '../../../apps/server/test/features/journal.ts';
import type { Scenario } from '../scenario.ts';

export async function captureScreens({
  server,
  createDemoMember,
  openApp,
}: Scenario): Promise<void> {
  const member = await createDemoMember();
  await createMatch(server, member, await createDemoMember({ name: 'Maya', gender: 'woman' }));
  const otherMatchId = await createMatch(server, member, await createDemoMember({ name: 'Jonas' }));
  await saveJournalNote(member, otherMatchId, {
    title: 'After our call',
    body: 'Easy to talk to. Moving in the spring, so ask what that means for us.',
  });

  const app = await openApp(member);
  await app.press(/^Matches/);
  await app.press(/^Chat with Maya/);
  await app.press('Journal');
  await app.capture('journal-empty', 'No notes yet');
  await app.press('New note');
  await app.typeText('Title', 'Before Saturday');
  await app.typeText('Note', 'She lived on a boat for two years.\nAsk about the pottery class.');
  await app.capture('journal-editor', 'Discard draft');
  await app.press('Save');
  await app.capture('journal-match-notes', 'Only you can see your notes about Maya.');
  await app.press(/^Before Saturday/);
  await app.capture('journal-saved-note', 'Delete note');
  await app.typeText('Title', 'Before Sunday');

  await app.page.reload();
  await app.press('You');
  await app.press('Journal');
  await app.capture('journal-all-notes', 'Notes about Jonas');
}
