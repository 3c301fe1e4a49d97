import { waitFor } from '@testing-library/react-native';
import type { AcceptanceServer } from '../harness/acceptance-server.ts';
import { createFakeServices } from '../harness/fake-services.ts';
import { launchApp } from '../harness/phone.tsx';

/** Launches a phone that permits pushes, and waits until the server has its token. */
export async function launchAppWithPush(
  server: AcceptanceServer,
  member: { id: string; token: string },
) {
  const services = createFakeServices(server);
  services.push.setPermission('granted');
  const phone = await launchApp(server, member, services);
  await waitFor(async () => {
    expect(JSON.stringify(await server.query('select * from push_tokens'))).toContain(
      services.push.deviceToken,
    );
  });
  return phone;
}
