import { createMatch } from '../../../apps/server/test/factories.ts';
import {
  actionReport,
  createModerator,
  decideFirstCase,
} from '../../../apps/server/test/features/moderation.ts';
import type { Scenario } from '../scenario.ts';

export async function captureScreens({
  server,
  createDemoMember,
  openApp,
}: Scenario): Promise<void> {
  const reporter = await createDemoMember();
  const target = await createDemoMember({ name: 'Jonas', gender: 'man' });
  await createMatch(server, reporter, target);
  const app = await openApp(reporter);
  await app.press(/^Matches/);
  await app.press(/^Chat with Jonas/);
  await app.press('More options');
  await app.press('Report');
  await app.press('Threats or violence');
  await app.capture('report', 'What happened?');
  await app.press('Send report');
  await app.capture('report-sent', 'Thanks for telling us');

  await decideFirstCase(await createModerator(server), 'report', 'warn');
  const targetApp = await openApp(target);
  await targetApp.capture('warning', 'I understand');
  await actionReport(server, target, 'ban');
  await targetApp.capture('banned', 'Send appeal');
  await targetApp.typeText('Your appeal', 'My phone was stolen that week.');
  await targetApp.press('Send appeal');
  await targetApp.capture('appeal-sent', 'We have your appeal');
}
