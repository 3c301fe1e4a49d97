import { renderDemoPortrait } from '../../../apps/server/dev/demo-profiles/index.ts';
import { createMatch } from '../../../apps/server/test/factories.ts';
import { sendText } from '../../../apps/server/test/features/chat.ts';
import {
  requestPose,
  sendReport,
  uploadSelfie,
} from '../../../apps/server/test/features/moderation.ts';
import type { Scenario } from '../scenario.ts';

export async function captureScreens({
  server,
  createDemoMember,
  openApp,
}: Scenario): Promise<void> {
  const member = await createDemoMember({ seed: 1, name: 'Maya', gender: 'woman' });
  const offender = await createDemoMember({ name: 'Maximilian-Alexander', gender: 'man' });
  const matchId = await createMatch(server, member, offender);
  await sendText(member, matchId, "I don't think we're a match, sorry.");
  const message = await sendText(
    offender,
    matchId,
    "Meet me or I will tell your family you're gay.",
    { isWarningConfirmed: true },
  );
  await sendReport(member, offender, {
    reason: 'outing_or_blackmail',
    note: 'He started this after I turned him down.',
    messageId: message.json().id,
  });
  await sendReport(member, await createDemoMember({ photoStates: ['approved', 'pending'] }), {
    reason: 'fake_profile',
  });
  const { id: verificationId } = await requestPose(member);
  await uploadSelfie(member, verificationId, await renderDemoPortrait(1, 'woman', 28, 4));

  const app = await openApp(await createDemoMember({ role: 'moderator' }));
  await app.press(/^Moderation/);
  await app.capture('moderation', 'Review the next case');
  await app.press('Reports');
  await app.capture('moderation-queue', 'Fake profile');
  await app.press(/^Review Max/);
  await app.capture('moderation-report', 'From the reporter');
  await app.press('Ban');
  await app.press(/^You threatened/);
  await app.capture('moderation-reason', 'Give a reason');
  await app.press(/^Ban Max/);
  await app.press('Dismiss');
  await app.press('Report dismissed');
  await app.press('Review the next case');
  await app.capture('moderation-flagged-text', 'In a message');
  await app.press('Reject');
  await app.press(/^You threatened/);
  await app.press('Reject flagged text');
  await app.press('Flagged text rejected');
  await app.press('Review the next case');
  await app.capture('moderation-photo', 'Approve');
  await app.press('Approve');
  await app.press('Photo approved');
  await app.press('Review the next case');
  await app.capture('moderation-verification', 'The pose we asked for');
  await app.press('Approve');
  await app.press('Verification approved');
  await app.press('Audit log');
  await app.capture('moderation-audit-log', 'Report dismissed');
}
