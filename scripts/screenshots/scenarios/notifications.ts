import { createMatch } from '../../../apps/server/test/factories.ts';
import { buildSlot } from '../../../apps/server/test/features/date-plans.ts';
import { notifyMember } from '../../../apps/server/test/features/notifications.ts';
import type { Scenario } from '../scenario.ts';

export async function captureScreens({
  server,
  createDemoMember,
  openApp,
}: Scenario): Promise<void> {
  const member = await createDemoMember();
  const matchId = await createMatch(server, member, await createDemoMember({ name: 'Maya' }));
  const reason = 'We need to see your face clearly. Try one without sunglasses.';
  await notifyMember(server, member, { type: 'photo_rejected', reason });
  await notifyMember(server, member, { type: 'date_cancelled', slot: buildSlot(server, 2) });
  await notifyMember(server, member, { type: 'new_match', matchId });

  const app = await openApp(member);
  await app.press('You');
  await app.page.getByLabel('Notifications, 3 new').waitFor();
  await notifyMember(server, member, { type: 'date_proposed', matchId });
  await app.capture('notification-toast', 'Maya suggested a time');
  await app.page.getByText('Maya suggested a time').waitFor({ state: 'hidden' });
  await app.press(/^Notifications/);
  await app.capture('notifications', 'You matched with Maya.');

  const settingsApp = await openApp(member, { 'permission/push': 'denied' });
  await settingsApp.press('You');
  await settingsApp.press('Settings');
  await settingsApp.press('Notifications');
  await settingsApp.capture('notification-settings', 'Show previews');
}
