import { z } from 'zod';
import type { Providers, Settings } from '../dependencies.ts';
import {
  ConfigError,
  createEnvironmentReader,
  fileContentSchema,
  listSchema,
} from './environment.ts';
import { loadProviders } from './load-providers.ts';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTER_COUNT = 10;
const REPEATED_TEXT_PATTERN = /(.{8}).*\1/;

const secretSchema = z
  .string()
  .refine(
    (secret) =>
      secret.length >= MIN_SECRET_LENGTH &&
      new Set(secret).size >= MIN_DISTINCT_CHARACTER_COUNT &&
      !REPEATED_TEXT_PATTERN.test(secret),
    'is too weak; generate one with: openssl rand -base64 32',
  );

const processSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  // The signal listener and the job worker each hold one connection.
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(20),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

const settingsSchema = z.object({
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'must be an https:// URL' }),
  SECRET_KEY: secretSchema,
  IDENTIFIER_HASH_KEY: secretSchema,
  OPERATOR_NAME: z.string(),
  SUPPORT_EMAIL: z.email('must be an email address'),
  TRUSTED_PROXIES: listSchema
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or CIDR ranges',
        ),
      ),
    )
    .default([]),
  LEGAL_DOCUMENT_DIRECTORY: z.string().optional(),
  AD_FREQUENCY: z.coerce.number().int().positive().default(10),
  MONTHLY_PRODUCT_ID: z.string().default('premium_monthly'),
  QUARTERLY_PRODUCT_ID: z.string().default('premium_quarterly'),
});

const tlsSchema = z.object({
  TLS_CERTIFICATE_FILE: fileContentSchema,
  TLS_KEY_FILE: fileContentSchema,
});

export interface Config {
  processSettings: z.infer<typeof processSchema>;
  settings: Settings;
  providers: Providers;
}

/** Throws a `ConfigError` that names each missing or invalid setting. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const reader = createEnvironmentReader(environment);
  const processSettings = reader.readGroup(processSchema);
  const values = reader.readGroup(settingsSchema);
  const tls = reader.readOptionalGroup(tlsSchema);
  const providers = loadProviders(reader);
  if (!processSettings || !values || !providers || reader.problems.length > 0) {
    throw new ConfigError(reader.problems);
  }

  const settings: Settings = {
    publicUrl: new URL(values.PUBLIC_URL).origin,
    tls: tls && { cert: tls.TLS_CERTIFICATE_FILE, key: tls.TLS_KEY_FILE },
    trustedProxies: values.TRUSTED_PROXIES,
    secretKey: values.SECRET_KEY,
    identifierHashKey: values.IDENTIFIER_HASH_KEY,
    operatorName: values.OPERATOR_NAME,
    supportEmail: values.SUPPORT_EMAIL,
    legalDocumentDirectory: values.LEGAL_DOCUMENT_DIRECTORY,
    adFrequency: values.AD_FREQUENCY,
    productIds: { monthly: values.MONTHLY_PRODUCT_ID, quarterly: values.QUARTERLY_PRODUCT_ID },
  };
  return { processSettings, settings, providers };
}
