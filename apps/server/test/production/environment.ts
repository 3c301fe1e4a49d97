import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FcmPushSenderOptions } from '../../src/providers/push/fcm-push-sender.ts';

/** The least that `npm start` accepts. */
export const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: 'postgres://overlap@database.invalid/overlap',
  PUBLIC_URL: 'https://api.example.com',
  SECRET_KEY: randomBytes(32).toString('base64'),
  IDENTIFIER_HASH_KEY: randomBytes(32).toString('base64'),
  OPERATOR_NAME: 'Example Operator',
  SUPPORT_EMAIL: 'support@example.com',
  TRUSTED_PROXIES: '127.0.0.1',
  SMTP_URL: 'smtp://mail.invalid:587',
  SMTP_FROM_ADDRESS: 'sign-in@example.com',
};

export function formatServiceAccount(account: Omit<FcmPushSenderOptions, 'url'>) {
  return JSON.stringify({
    type: 'service_account',
    project_id: account.projectId,
    client_email: account.clientEmail,
    private_key: account.privateKey,
    token_uri: account.tokenUrl,
  });
}

/** Creates a directory that lasts for one Jest file. `writeFile` returns the new file's path. */
export function setUpTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'overlap-config-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return {
    writeFile: (content: string | Buffer) => {
      const path = join(directory, randomUUID());
      writeFileSync(path, content);
      return path;
    },
  };
}
