import { startSmtpServer } from '../loopback/smtp-server.ts';
import { waitUntil } from '../wait-until.ts';
import { setUpTlsServices } from './tls-service.ts';

const startTlsService = await setUpTlsServices();

test('finishes a request in flight after SIGTERM, and exits with code 0', async () => {
  const smtpConnection = Promise.withResolvers<() => void>();
  await using smtpServer = await startSmtpServer({
    onConnect: (_session, callback) => smtpConnection.resolve(callback),
  });
  const { sendRequest, stop } = await startTlsService({ SMTP_URL: smtpServer.senderOptions.url });
  const response = sendRequest('POST', '/v1/auth/codes', { identifier: 'ana@example.com' });
  const resumeDelivery = await smtpConnection.promise;
  const isPortClosed = () =>
    sendRequest('GET', '/healthz').then(
      () => false,
      () => true,
    );

  const exitCode = stop('SIGTERM');
  await waitUntil(isPortClosed);
  resumeDelivery();

  expect((await response).status).toBe(204);
  expect(await exitCode).toBe(0);
});

test('fails readiness but serves requests during the shutdown delay', async () => {
  const { sendRequest, stop, logLines } = await startTlsService({ SHUTDOWN_DELAY_SECONDS: '300' });
  await waitUntil(async () => (await sendRequest('GET', '/readyz')).status === 200);

  void stop('SIGTERM');
  await waitUntil(() => logLines.some((line) => line.includes('shutting down')));

  expect((await sendRequest('GET', '/readyz')).status).toBe(503);
  expect((await sendRequest('GET', '/v1/config')).status).toBe(200);
});
