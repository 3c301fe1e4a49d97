import { readBody } from '../../src/api/api-client.ts';
import type { AcceptanceServer } from '../harness/acceptance-server.ts';
import { launchApp, type Phone } from '../harness/phone.tsx';

type Member = { id: string; token: string };

/** Opens the screen of this row in Settings, from any tab. */
export async function openSetting(phone: Phone, rowLabel: string) {
  await phone.press('You');
  await phone.press('Settings');
  await phone.findByText('Blocked people');
  await phone.press(rowLabel);
}

export async function launchInSetting(server: AcceptanceServer, member: Member, rowLabel: string) {
  const phone = await launchApp(server, member);
  await openSetting(phone, rowLabel);
  return phone;
}

export function launchInPrivacy(server: AcceptanceServer, member: Member) {
  return launchInSetting(server, member, 'Privacy and safety');
}

/** Reads the viewer's Discover cards outside the screens. */
export async function listCardIds(server: AcceptanceServer, viewer: Member) {
  const { cards } = await readBody(server.createApiClient(viewer).GET('/v1/discovery/cards'));
  return cards.map((card) => card.id);
}
