import { startSmtpServer } from '../loopback/smtp-server.ts';
import { waitUntil } from '../wait-until.ts';
import { spawnService } from './service-process.ts';
import { setUpTlsServices } from './tls-service.ts';

const smtpServer = await startSmtpServer();
afterAll(smtpServer.close);
const startTlsService = await setUpTlsServices();
const { sendRequest, logLines, metricsUrl } = await startTlsService({
  SMTP_URL: smtpServer.senderOptions.url,
  LOG_LEVEL: 'debug',
});

async function signIn(identifier: string) {
  await sendRequest('POST', '/v1/auth/codes', { identifier });
  const code = smtpServer.messages.at(-1)?.source.match(/code is (\d+)/)?.[1];
  const { body } = await sendRequest('POST', '/v1/auth/sessions', { identifier, code });
  return { code, token: body.token, userId: body.userId };
}

test('signs in over TLS with the code that SMTP delivered', async () => {
  const { token, userId } = await signIn('ana@example.com');

  const response = await sendRequest('GET', '/v1/me', undefined, token);

  expect(response).toMatchObject({ status: 200, body: { id: userId } });
});

test('logs no identifier, code, token or SMTP password', async () => {
  const { code, token } = await signIn('private.name@example.com');
  await sendRequest('DELETE', '/v1/auth/sessions/current', undefined, token);
  await waitUntil(() => logLines.some((line) => line.includes('/v1/auth/sessions/current')));

  const log = logLines.join('\n');

  expect(log).not.toContain('private.name');
  // A timestamp or a process id can contain the same digits.
  expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
  expect(log).not.toContain(token);
  expect(log).not.toContain(new URL(smtpServer.senderOptions.url).password);
});

test.each(['SMS_RELAY_*', 'APNS_*', 'FCM_*', 'APP_STORE_*', 'GOOGLE_PLAY_*'])(
  'reports at start-up that %s is not configured',
  (settingPattern) => {
    expect(logLines).toContainEqual(
      expect.stringContaining(`${settingPattern}) is not configured`),
    );
  },
);

test('omits the unconfigured providers from the app config', async () => {
  const { body } = await sendRequest('GET', '/v1/config');

  expect(body).toMatchObject({ signInMethods: ['email'], pushPlatforms: [], storePlatforms: [] });
});

test('serves metrics on a loopback port', async () => {
  const response = await fetch(`${metricsUrl}/metrics`);

  expect(new URL(metricsUrl).hostname).toBe('127.0.0.1');
  expect(await response.text()).toContain('overlap_sockets 0');
});

test('serves no metrics on the public port', async () => {
  expect((await sendRequest('GET', '/metrics')).status).toBe(404);
});

test('exits with code 1 and names the missing settings', async () => {
  const service = spawnService({ SECRET_KEY: undefined, SMTP_URL: undefined });

  expect(await service.waitForExit()).toBe(1);
  expect(service.logLines).toEqual([
    'Invalid configuration (see docs/configuration.md):',
    '  SECRET_KEY: is missing',
    '  SMTP_URL: is missing',
  ]);
});
