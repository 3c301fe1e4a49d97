import { signInDevice } from '../../../apps/server/test/features/accounts.ts';
import type { Scenario } from '../scenario.ts';

export async function captureScreens({
  server,
  createDemoMember,
  openApp,
}: Scenario): Promise<void> {
  const member = await createDemoMember({ identifier: 'marisol.vandenberg@example.com' });
  await signInDevice(server, member.identifier, 'Galaxy S26 Ultra');
  const { token } = await signInDevice(server, member.identifier, 'iPhone 17');

  const app = await openApp({ ...member, token });
  app.page.on('dialog', (dialog) => void dialog.accept());
  const openPrivacyScreen = async (): Promise<void> => {
    await app.page.reload();
    await app.press('You');
    await app.press('Privacy and safety');
  };

  await openPrivacyScreen();
  await app.capture('privacy', member.identifier);
  await app.press('Hide from people I know');
  await app.capture('hidden-contacts-empty', 'No one yet');
  await member.post('/v1/hidden-contacts', { identifier: 'j.okafor@example.org' });
  await app.press('Add someone');
  await app.typeText('Their phone number or email', '555 01');
  await app.typeText('Label (optional)', 'Aunt Rosa');
  await app.capture('hidden-contact-invalid', /Enter one email/);
  await app.typeText('Their phone number or email', '+1 415 555 0123');
  await app.press('Hide my profile');
  await app.capture('hidden-contacts', '•••23');

  await openPrivacyScreen();
  await app.press('Signed-in devices');
  await app.capture('devices', 'Galaxy S26 Ultra');

  await openPrivacyScreen();
  await app.press('App lock');
  await app.capture('app-lock-enabled', 'App lock');
  // Without a listener, Playwright dismisses the preview's unlock prompt.
  app.page.removeAllListeners('dialog');
  await app.page.reload();
  await app.capture('locked', 'Locked');
}
