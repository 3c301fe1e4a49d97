import {
  MAX_DATE_PLACE_LENGTH,
  MAX_DATE_TITLE_LENGTH,
  MAX_JOURNAL_TITLE_LENGTH,
  MAX_TWO_TRUTHS_STATEMENT_LENGTH,
} from '@overlap/domain';
import { createMatch } from '../../../apps/server/test/factories.ts';
import { sendText } from '../../../apps/server/test/features/chat.ts';
import { buildProposal } from '../../../apps/server/test/features/date-plans.ts';
import { createGame, sendGameMove } from '../../../apps/server/test/features/games.ts';
import { saveJournalNote } from '../../../apps/server/test/features/journal.ts';
import type { Scenario } from '../scenario.ts';

const LONG_NAME = 'Oluwadamilare Vijayalakshmi-Featherstone';
const LONG_URL = 'https://maps.example.com/place/lakesideparkboathouseandrowingclub?entrance=north';
const SENTENCE = 'We could take the early ferry, walk the headland and find lunch by the harbor. ';

function buildText(length: number): string {
  return ''.padEnd(length, SENTENCE).trim();
}

export async function captureScreens({
  server,
  createDemoMember,
  openApp,
}: Scenario): Promise<void> {
  const overrides = { name: LONG_NAME, isVerified: true };
  const member = await createDemoMember(overrides);
  const partner = await createDemoMember(overrides);
  await createDemoMember(overrides);
  const matchId = await createMatch(server, member, partner);
  await saveJournalNote(member, matchId, {
    title: buildText(MAX_JOURNAL_TITLE_LENGTH),
    body: buildText(400),
  });
  await partner.post(
    `/v1/matches/${matchId}/date-plans`,
    buildProposal(server, {
      title: buildText(MAX_DATE_TITLE_LENGTH),
      place: buildText(MAX_DATE_PLACE_LENGTH),
    }),
  );
  await sendText(partner, matchId, `${buildText(240)} ${LONG_URL}`);

  const app = await openApp(member);
  await app.capture('long-discover', LONG_NAME);
  await app.press(/^Dates/);
  await app.capture('long-date', 'Needs an answer');
  await app.press('You');
  await app.capture('long-you', 'Trust score');
  await app.press('Journal');
  await app.capture('long-journal', 'Notes about');
  await app.press(/back/i);
  await app.press(/^Matches/);
  await app.capture('long-matches', 'Know when a match writes');
  await app.press(/^Chat with/);
  await app.typeText('Message', buildText(200));
  await app.capture('long-chat', LONG_URL);

  await app.typeText('Message', '');
  const statements = ['I sail', 'I bake', buildText(MAX_TWO_TRUTHS_STATEMENT_LENGTH)];
  const game = await createGame(member, matchId, { kind: 'two_truths', statements, lieIndex: 1 });
  await sendGameMove(partner, game, { kind: 'two_truths', guessIndex: 2 });
  await app.capture('long-game', 'Their guess');
  await app.press('More options');
  await app.capture('long-menu', 'Unmatch');
  await app.press('Report');
  await app.press('Scam or spam');
  await app.press('Send report');
  await app.capture('long-report-sent', 'Thanks for telling us');
}
