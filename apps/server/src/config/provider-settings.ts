import { createPrivateKey, X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { isLoopbackUrl } from '../providers/code-sender/loopback-url.ts';
import { commaSeparatedListSchema, createFileSchema, httpsUrlSchema } from './environment.ts';

function normalizePrivateKey(pem: string | Buffer, expectedType: 'ec' | 'rsa'): string {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== expectedType) {
    throw new TypeError(`key has type ${key.asymmetricKeyType}, expected ${expectedType}`);
  }
  return key.export({ type: 'pkcs8', format: 'pem' }).toString();
}

const appleKeyFileSchema = createFileSchema(
  'an unedited .p8 file (a PEM EC private key)',
  (content) => normalizePrivateKey(content, 'ec'),
);

const rootCertificateFileSchema = createFileSchema(
  'DER or PEM certificates',
  (content) => new X509Certificate(content).raw,
);

/** For a service that receives credentials. */
const secureUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an https:// URL', abort: true })
  .refine(
    (url) => new URL(url).protocol === 'https:' || isLoopbackUrl(url),
    'must be an https:// URL, unless its host is loopback',
  );

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.email(),
  private_key: z.string(),
  token_uri: secureUrlSchema,
});
const serviceAccountFileSchema = createFileSchema(
  "a Google service account's unedited JSON key, in UTF-8",
  (content) => {
    const account = serviceAccountSchema.parse(JSON.parse(new TextDecoder().decode(content)));
    return {
      projectId: account.project_id,
      clientEmail: account.client_email,
      privateKey: normalizePrivateKey(account.private_key, 'rsa'),
      tokenUrl: account.token_uri,
    };
  },
);

export const smtpSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL with a percent-encoded password',
  }),
  SMTP_FROM_ADDRESS: z.email('must be an email address'),
});

export const smsRelaySchema = z.object({
  SMS_RELAY_URL: secureUrlSchema,
  SMS_RELAY_TOKEN: z.string(),
});

export const diskStorageSchema = z.object({ FILE_DIRECTORY: z.string() });

export const s3Schema = z.object({
  S3_BUCKET: z.string(),
  S3_REGION: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_ENDPOINT: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .optional(),
});

export const apnsSchema = z.object({
  APNS_BUNDLE_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_KEY_FILE: appleKeyFileSchema,
  APNS_URL: httpsUrlSchema.default('https://api.push.apple.com'),
});

export const fcmSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  FCM_URL: secureUrlSchema.default('https://fcm.googleapis.com'),
});

export const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APPLE_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: appleKeyFileSchema,
  APP_STORE_ROOT_CERTIFICATE_FILES: commaSeparatedListSchema.pipe(
    z.array(rootCertificateFileSchema).min(1),
  ),
});

export const googlePlaySchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
  GOOGLE_PLAY_PUSH_EMAIL: z.email('must be an email address'),
});
