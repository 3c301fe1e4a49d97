import { startApnsServer } from '../loopback/apns-server.ts';
import { startFcmServer } from '../loopback/fcm-server.ts';
import { startSmsRelayServer } from '../loopback/sms-relay-server.ts';
import { formatServiceAccount, setUpTemporaryDirectory } from './environment.ts';
import { setUpTlsServices } from './tls-service.ts';

const smsRelay = await startSmsRelayServer();
const apns = await startApnsServer();
const fcm = await startFcmServer();
afterAll(() => Promise.all([smsRelay.close(), apns.close(), fcm.close()]));

const { writeFile } = setUpTemporaryDirectory();
const startTlsService = await setUpTlsServices();
const { sendRequest } = await startTlsService({
  SMS_RELAY_URL: smsRelay.senderOptions.url,
  SMS_RELAY_TOKEN: smsRelay.senderOptions.token,
  APNS_URL: apns.senderOptions.url,
  APNS_BUNDLE_ID: apns.senderOptions.bundleId,
  APNS_TEAM_ID: apns.senderOptions.teamId,
  APNS_KEY_ID: apns.senderOptions.keyId,
  APNS_KEY_FILE: writeFile(apns.senderOptions.privateKey),
  FCM_URL: fcm.senderOptions.url,
  FCM_SERVICE_ACCOUNT_FILE: writeFile(formatServiceAccount(fcm.senderOptions)),
});

test('lists the configured providers in the app config', async () => {
  const { body } = await sendRequest('GET', '/v1/config');

  expect(body).toMatchObject({
    signInMethods: ['email', 'phone'],
    pushPlatforms: ['ios', 'android'],
  });
});

test('signs in with the code that the SMS relay received', async () => {
  const identifier = '+14155550123';
  await sendRequest('POST', '/v1/auth/codes', { identifier });
  const code = smsRelay.messages.at(-1)?.text.match(/code is (\d+)/)?.[1];

  const response = await sendRequest('POST', '/v1/auth/sessions', { identifier, code });

  expect(response).toMatchObject({ status: 200, body: { token: expect.any(String) } });
});
