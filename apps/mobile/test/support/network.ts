import type { ApiSchemas } from '../../src/api/api-client.ts';
import type { AcceptanceServer } from '../harness/acceptance-server.ts';
import { createFakeServices } from '../harness/fake-services.ts';
import type { Phone } from '../harness/phone.tsx';

/** Presses the button, and goes offline between its POST to `pathSuffix` and the response. */
export async function submitAndDropResponse(phone: Phone, buttonLabel: string, pathSuffix: string) {
  const { network } = phone.services;
  const sendRequest = network.fetch;
  network.fetch = async (request, options) => {
    const response = await sendRequest(request, options);
    if (request.method === 'POST' && request.url.endsWith(pathSuffix)) {
      network.setOnline(false);
      throw new TypeError('the response was dropped');
    }
    return response;
  };
  await phone.press(buttonLabel);
  await phone.findByText("You're offline. Reconnect and try again.");
  network.fetch = sendRequest;
  await phone.setOnline(true);
}

/** Creates a phone's services, to which the server's config appears with `overrides`. */
export async function createServicesWithConfig(
  server: AcceptanceServer,
  overrides: Partial<ApiSchemas['AppConfig']>,
) {
  const services = createFakeServices(server);
  const config = await (await fetch(`${server.url}/v1/config`)).json();
  services.network.fetch = async (request, options) =>
    request.url.endsWith('/v1/config')
      ? Response.json({ ...config, ...overrides })
      : fetch(request, options);
  return services;
}
