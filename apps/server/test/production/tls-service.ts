import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { generateLoopbackCertificate } from '../loopback/credentials.ts';
import { createTestDatabase, dropTestDatabase } from '../test-database.ts';
import { setUpTemporaryDirectory } from './environment.ts';
import { spawnService, type ServiceProcess } from './service-process.ts';

/** Returns a function that starts the production entry with TLS, on this Jest file's database. */
export async function setUpTlsServices() {
  const { writeFile } = setUpTemporaryDirectory();
  const { cert, key } = await generateLoopbackCertificate();
  const databaseUrl = await createTestDatabase();
  const agent = new https.Agent({ ca: cert, keepAlive: true });
  const services: ServiceProcess[] = [];
  afterAll(async () => {
    await Promise.all(services.map((service) => service.stop('SIGKILL')));
    await dropTestDatabase(databaseUrl);
  });

  return async function startTlsService(environment: NodeJS.ProcessEnv = {}) {
    const service = spawnService({
      DATABASE_URL: databaseUrl,
      TRUSTED_PROXIES: undefined,
      TLS_CERTIFICATE_FILE: writeFile(cert),
      TLS_KEY_FILE: writeFile(key),
      ...environment,
    });
    services.push(service);
    const { apiUrl, metricsUrl } = await service.waitForStart();

    async function sendRequest(method: string, path: string, body?: object, token?: string) {
      const headers = {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      };
      const request = https.request(`${apiUrl}${path}`, { method, headers, agent });
      const [response]: IncomingMessage[] = await once(
        request.end(JSON.stringify(body)),
        'response',
      );
      const responseText = response && (await text(response));
      return { status: response?.statusCode, body: responseText && JSON.parse(responseText) };
    }

    return { ...service, metricsUrl, sendRequest };
  };
}
