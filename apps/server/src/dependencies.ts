import type { DevicePlatform, SubscriptionPlan } from '@overlap/domain';
import type { Pool, PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { SYSTEM_CLOCK, type Clock } from './clock.ts';
import { createDatabase, createPool, type Database } from './database/database.ts';
import { createRateLimiter, type RateLimiter } from './http/rate-limiter.ts';
import type { CodeSender } from './providers/code-sender/code-sender.ts';
import type { FileStorage } from './providers/file-storage/file-storage.ts';
import type { PushSender } from './providers/push/push-sender.ts';
import type { SubscriptionStore } from './providers/stores/subscription-store.ts';
import { createSignalBus, type SignalBus } from './realtime/signal-bus.ts';

export interface Settings {
  /** The origin of links in responses. If undefined, each request's own origin. */
  publicUrl?: string;
  /** If undefined, a proxy terminates TLS. */
  tls?: { cert: Buffer; key: Buffer };
  /** The addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies: string[];
  /** Signs URLs and keys the hashes of sign-in codes. */
  secretKey: string;
  /** Keys the stored hashes of email addresses and phone numbers. */
  identifierHashKey: string;
  operatorName: string;
  supportEmail: string;
  /** Holds the operator's own terms and policies. If undefined, the bundled ones are served. */
  legalDocumentDirectory?: string;
  /** A sponsored card follows this many profile cards. */
  adFrequency: number;
  productIds: Record<SubscriptionPlan, string>;
}

/** An absent provider is not configured, and the app hides its feature. */
export interface Providers {
  codeSenders: { email: CodeSender; phone?: CodeSender };
  fileStorage: FileStorage;
  pushSenders: Partial<Record<DevicePlatform, PushSender | undefined>>;
  stores: Partial<Record<DevicePlatform, SubscriptionStore>>;
}

export interface Dependencies {
  pool: Pool;
  database: Database;
  signalBus: SignalBus;
  rateLimiter: RateLimiter;
  clock: Clock;
  logger: Logger;
  settings: Settings;
  providers: Providers;
}

interface DependencyOptions extends Pick<Dependencies, 'logger' | 'settings' | 'providers'> {
  poolConfig: PoolConfig;
}

export function createDependencies({ poolConfig, ...options }: DependencyOptions): Dependencies {
  const pool = createPool(poolConfig, options.logger);
  return {
    ...options,
    pool,
    database: createDatabase(pool),
    signalBus: createSignalBus(pool, options.logger),
    rateLimiter: createRateLimiter(pool),
    clock: SYSTEM_CLOCK,
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  const { providers, signalBus, pool } = dependencies;
  await Promise.all(Object.values(providers.pushSenders).map(async (sender) => sender?.close()));
  await signalBus.close();
  await pool.end();
}
