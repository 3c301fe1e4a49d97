import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import {
  generateLoopbackCertificate,
  generateSigningKey,
} from '../../test/loopback/credentials.ts';
import {
  formatServiceAccount,
  REQUIRED_ENVIRONMENT,
  setUpTemporaryDirectory,
} from '../../test/production/environment.ts';
import { loadConfig } from './load-config.ts';
import { listDisabledFeatures } from './load-providers.ts';

const { writeFile } = setUpTemporaryDirectory();
const CERTIFICATE = await generateLoopbackCertificate();
const APPLE_KEY = generateSigningKey('ES256').privateKey;
const SERVICE_ACCOUNT = {
  projectId: 'example',
  clientEmail: 'service@example.com',
  privateKey: generateSigningKey('RS256').privateKey,
  tokenUrl: 'https://oauth.invalid/token',
};
const FULL_ENVIRONMENT = {
  ...REQUIRED_ENVIRONMENT,
  TLS_CERTIFICATE_FILE: writeFile(CERTIFICATE.cert),
  TLS_KEY_FILE: writeFile(CERTIFICATE.key),
  SMS_RELAY_URL: 'https://sms.invalid/messages',
  SMS_RELAY_TOKEN: 'relay-token',
  S3_BUCKET: 'overlap',
  S3_REGION: 'auto',
  S3_ACCESS_KEY_ID: 'access-key',
  S3_SECRET_ACCESS_KEY: 'secret-key',
  S3_ENDPOINT: 'https://s3.invalid',
  APNS_BUNDLE_ID: 'com.example.overlap',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_KEY_ID: 'KEY1234567',
  APNS_KEY_FILE: writeFile(APPLE_KEY),
  FCM_SERVICE_ACCOUNT_FILE: writeFile(formatServiceAccount(SERVICE_ACCOUNT)),
  APP_STORE_BUNDLE_ID: 'com.example.overlap',
  APP_STORE_APPLE_ID: '1234567890',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'KEY1234567',
  APP_STORE_KEY_FILE: writeFile(APPLE_KEY),
  APP_STORE_ROOT_CERTIFICATE_FILES: writeFile(new X509Certificate(CERTIFICATE.cert).raw),
  GOOGLE_PLAY_PACKAGE_NAME: 'com.example.overlap',
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: writeFile(formatServiceAccount(SERVICE_ACCOUNT)),
  GOOGLE_PLAY_PUSH_AUDIENCE: 'https://api.example.com',
  GOOGLE_PLAY_PUSH_EMAIL: 'push@example.com',
};

function listErrorMessages(overrides: NodeJS.ProcessEnv, environment: object = FULL_ENVIRONMENT) {
  try {
    loadConfig({ ...environment, ...overrides });
    return [];
  } catch (error) {
    return (error as Error).message
      .split('\n  ')
      .filter((line) => !line.startsWith('Invalid config'));
  }
}

function convertToWindowsText(text: string) {
  return `\uFEFF${text.replaceAll('\n', '\r\n')}`;
}

test('names every missing setting at once', () => {
  const expectedMessages = Object.keys(REQUIRED_ENVIRONMENT).map((name) =>
    expect.stringContaining(`${name}: is missing`),
  );

  expect(listErrorMessages({}, {})).toEqual(expectedMessages);
});

test('treats a blank value as missing', () => {
  expect(listErrorMessages({ OPERATOR_NAME: '  ' })).toEqual(['OPERATOR_NAME: is missing']);
});

test('disables every optional provider by default', () => {
  expect(listDisabledFeatures(loadConfig(REQUIRED_ENVIRONMENT).providers)).toHaveLength(5);
});

test('enables every provider whose group is complete', () => {
  expect(listDisabledFeatures(loadConfig(FULL_ENVIRONMENT).providers)).toEqual([]);
});

test('binds the metrics port to loopback by default', () => {
  expect(loadConfig(REQUIRED_ENVIRONMENT).processSettings.METRICS_HOST).toBe('127.0.0.1');
});

test('ignores the case of a keyword and the spaces around it', () => {
  const { processSettings } = loadConfig({ ...REQUIRED_ENVIRONMENT, PROCESS_ROLE: ' API ' });

  expect(processSettings.PROCESS_ROLE).toBe('api');
});

test('accepts the database URL of a Unix socket', () => {
  expect(
    listErrorMessages({ DATABASE_URL: 'postgres://overlap@/overlap?host=/run/postgresql' }),
  ).toEqual([]);
});

test('needs no trusted proxy when it terminates TLS itself', () => {
  expect(listErrorMessages({ TRUSTED_PROXIES: undefined })).toEqual([]);
});

test.each([
  'TLS_KEY_FILE',
  'SMS_RELAY_TOKEN',
  'S3_REGION',
  'APNS_KEY_ID',
  'APP_STORE_ISSUER_ID',
  'GOOGLE_PLAY_PUSH_EMAIL',
])('rejects an optional group that lacks %s', (name) => {
  expect(listErrorMessages({ [name]: undefined })).toEqual([`${name}: is missing`]);
});

test.each([
  ['PUBLIC_URL', 'http://api.example.com', 'must be an https:// URL'],
  ['PUBLIC_URL', 'api.example.com', 'must be an https:// URL'],
  ['PUBLIC_URL', 'https://example.com/api', 'must have no path'],
  ['SMS_RELAY_URL', 'http://sms.invalid', 'must be an https:// URL'],
  ['FCM_URL', 'http://fcm.invalid', 'must be an https:// URL'],
  ['SECRET_KEY', 'Zx9-Qw7_Lp3', 'is too weak'],
  ['SECRET_KEY', 'a'.repeat(64), 'is too weak'],
  ['IDENTIFIER_HASH_KEY', '0123456789abcdef'.repeat(2), 'is too weak'],
  ['DATABASE_URL', 'postgres://overlap:pass#word@database.invalid', 'must be a postgres:// URL'],
  ['TRUSTED_PROXIES', '10.0.0.1 10.0.0.2', 'must list IP addresses'],
  ['APNS_KEY_FILE', '/missing/key.p8', 'names a file that cannot be read (ENOENT)'],
])('rejects %s=%s', (name, value, expectedMessage) => {
  expect(listErrorMessages({ [name]: value })).toEqual([
    expect.stringContaining(`${name}: ${expectedMessage}`),
  ]);
});

test("rejects a TLS key that is not the certificate's", () => {
  expect(listErrorMessages({ TLS_KEY_FILE: writeFile(APPLE_KEY) })).toEqual([
    expect.stringContaining('TLS_KEY_FILE: does not match'),
  ]);
});

test('rejects an RSA key as an Apple key', () => {
  expect(listErrorMessages({ APP_STORE_KEY_FILE: writeFile(SERVICE_ACCOUNT.privateKey) })).toEqual([
    expect.stringContaining('APP_STORE_KEY_FILE: must name'),
  ]);
});

test('rejects a service account whose private key is truncated', () => {
  const privateKey = SERVICE_ACCOUNT.privateKey.slice(0, 500);
  const path = writeFile(formatServiceAccount({ ...SERVICE_ACCOUNT, privateKey }));

  expect(listErrorMessages({ GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: path })).toEqual([
    expect.stringContaining('GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: must name'),
  ]);
});

test.each([
  ['TLS_CERTIFICATE_FILE', CERTIFICATE.cert],
  ['TLS_KEY_FILE', CERTIFICATE.key],
  ['APNS_KEY_FILE', APPLE_KEY],
  ['APP_STORE_ROOT_CERTIFICATE_FILES', CERTIFICATE.cert],
  ['FCM_SERVICE_ACCOUNT_FILE', formatServiceAccount(SERVICE_ACCOUNT)],
])('reads %s with a byte order mark and CRLF line endings', (name, content) => {
  expect(listErrorMessages({ [name]: writeFile(convertToWindowsText(content)) })).toEqual([]);
});

test('quotes no value in a message', () => {
  const names = [...Object.keys(FULL_ENVIRONMENT), 'PORT', 'PROCESS_ROLE', 'AD_FREQUENCY'];

  const errorMessages = names.flatMap((name) => listErrorMessages({ [name]: 'confidential' }));

  expect(errorMessages).not.toEqual([]);
  expect(errorMessages.join()).not.toContain('confidential');
});

test("quotes no file's content in a message", () => {
  const names = Object.keys(FULL_ENVIRONMENT).filter((name) => /_FILES?$/.test(name));

  const errorMessages = names.flatMap((name) =>
    listErrorMessages({ [name]: writeFile('confidential') }),
  );

  expect(errorMessages).toHaveLength(names.length);
  expect(errorMessages.join()).not.toContain('confidential');
});

test('.env.example lists the required settings and every provider group', () => {
  const example = readFileSync(new URL('../../../../.env.example', import.meta.url), 'utf8');

  expect(Object.keys(parseEnv(example)).toSorted()).toEqual(
    Object.keys(FULL_ENVIRONMENT).toSorted(),
  );
});
