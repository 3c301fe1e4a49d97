import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { fileContentSchema, listSchema } from './environment.ts';

/** A parser's own error message could quote the secret file. */
function createFileSchema<Value>(
  formatName: string,
  parseText: (text: string) => Value,
): z.ZodType<Value> {
  return fileContentSchema.transform((content, context) => {
    try {
      return parseText(new TextDecoder().decode(content));
    } catch {
      context.addIssue(`must name ${formatName}`);
      return z.NEVER;
    }
  });
}

const privateKeyFileSchema = createFileSchema('a PEM private key', (text) =>
  createPrivateKey(text).export({ type: 'pkcs8', format: 'pem' }).toString(),
);

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const serviceAccountFileSchema = createFileSchema("a Google service account's JSON key", (text) => {
  const account = serviceAccountSchema.parse(JSON.parse(text));
  return {
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: account.private_key,
    tokenUrl: account.token_uri,
  };
});

export const smtpSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  SMTP_FROM_ADDRESS: z.email('must be an email address'),
});

export const smsRelaySchema = z.object({
  SMS_RELAY_URL: z.url('must be a URL'),
  SMS_RELAY_TOKEN: z.string(),
});

export const diskStorageSchema = z.object({ FILE_DIRECTORY: z.string() });

export const s3Schema = z.object({
  S3_BUCKET: z.string(),
  S3_REGION: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_ENDPOINT: z.url('must be a URL').optional(),
});

export const apnsSchema = z.object({
  APNS_BUNDLE_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_KEY_FILE: privateKeyFileSchema,
  APNS_URL: z.url('must be a URL').default('https://api.push.apple.com'),
});

export const fcmSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  FCM_URL: z.url('must be a URL').default('https://fcm.googleapis.com'),
});

export const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APPLE_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: privateKeyFileSchema,
  APP_STORE_ROOT_CERTIFICATE_FILES: listSchema.pipe(z.array(fileContentSchema).min(1)),
});

export const googlePlaySchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
  GOOGLE_PLAY_PUSH_EMAIL: z.email('must be an email address'),
});
