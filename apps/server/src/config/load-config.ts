import { Client } from 'pg';
import { z } from 'zod';
import type { Providers, Settings } from '../dependencies.ts';
import { ConfigError, createEnvironmentReader, httpsUrlSchema } from './environment.ts';
import { loadProviders } from './load-providers.ts';
import { loadTransport } from './load-transport.ts';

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

const portSchema = z.coerce.number().int().min(0).max(65_535);
const keywordSchema = z.string().toLowerCase();

/** `URL.canParse` would reject the URL of a Unix socket, which has no host. */
function isDatabaseUrl(connectionString: string): boolean {
  try {
    return (
      /^postgres(ql)?:\/\//.test(connectionString) && Boolean(new Client({ connectionString }))
    );
  } catch {
    return false;
  }
}

const processSchema = z.object({
  DATABASE_URL: z
    .string()
    .refine(isDatabaseUrl, 'must be a postgres:// URL with a percent-encoded password'),
  // The signal listener and the job worker each hold one connection permanently.
  DATABASE_POOL_SIZE: z.coerce.number().int().min(5).default(20),
  PROCESS_ROLE: keywordSchema.pipe(z.enum(['all', 'api', 'worker'])).default('all'),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.default(9464),
  SHUTDOWN_DELAY_SECONDS: z.coerce.number().min(0).max(300).default(0),
  LOG_LEVEL: keywordSchema.pipe(z.enum(['error', 'warn', 'info', 'debug'])).default('info'),
});

const settingsSchema = z.object({
  PUBLIC_URL: httpsUrlSchema.refine((url) => new URL(url).pathname === '/', 'must have no path'),
  SECRET_KEY: secretSchema,
  IDENTIFIER_HASH_KEY: secretSchema,
  OPERATOR_NAME: z.string(),
  SUPPORT_EMAIL: z.email('must be an email address'),
  LEGAL_DOCUMENT_DIRECTORY: z.string().optional(),
  AD_FREQUENCY: z.coerce.number().int().positive().default(10),
  MONTHLY_PRODUCT_ID: z.string().default('premium_monthly'),
  QUARTERLY_PRODUCT_ID: z.string().default('premium_quarterly'),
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
  const appSettings = reader.readGroup(settingsSchema);
  const transport = loadTransport(reader);
  const providers = loadProviders(reader);
  if (!processSettings || !appSettings || !providers || reader.errorMessages.length > 0) {
    throw new ConfigError(reader.errorMessages);
  }

  const settings: Settings = {
    publicUrl: new URL(appSettings.PUBLIC_URL).origin,
    ...transport,
    secretKey: appSettings.SECRET_KEY,
    identifierHashKey: appSettings.IDENTIFIER_HASH_KEY,
    operatorName: appSettings.OPERATOR_NAME,
    supportEmail: appSettings.SUPPORT_EMAIL,
    legalDocumentDirectory: appSettings.LEGAL_DOCUMENT_DIRECTORY,
    adFrequency: appSettings.AD_FREQUENCY,
    productIds: {
      monthly: appSettings.MONTHLY_PRODUCT_ID,
      quarterly: appSettings.QUARTERLY_PRODUCT_ID,
    },
  };
  return { processSettings, settings, providers };
}
