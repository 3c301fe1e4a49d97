import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from './time.ts';

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export const SIGNED_URL_LIFETIME_MS = 15 * MINUTE_MS;

export const SOCKET_HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
export const SOCKET_CLOSE_CODES = { unauthorized: 4401, retryLater: 4503 } as const;

/** Names what changed. It carries no content: the app then reads the change over HTTP. */
export type Signal =
  | { type: 'match_changed'; matchId: string }
  | { type: 'match_ended'; matchId: string }
  | { type: 'typing'; matchId: string }
  | { type: 'notifications_changed' }
  | { type: 'account_changed' };

export type ServerSocketMessage = Signal | { type: 'ready' } | { type: 'pong' };

export const clientSocketMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientSocketMessage = z.infer<typeof clientSocketMessageSchema>;
