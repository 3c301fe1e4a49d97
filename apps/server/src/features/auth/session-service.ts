import { createHash, randomBytes } from 'node:crypto';
import { addDuration, DAY_MS, HOUR_MS, type Identifier } from '@overlap/domain';
import type { Page, PageQuery } from '../../database/pagination.ts';
import { runSystemTransaction, type TransactionContext } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import type { Session } from '../../http/route-types.ts';
import { hashIdentifier } from './identifiers.ts';
import type { DeviceSession } from './schemas.ts';
import {
  deleteSession,
  deleteUserSessions,
  findSessionByTokenHash,
  insertSession,
  listSessionsUsedAfter,
  updateLastUseTime,
} from './session-repository.ts';
import {
  findUserByIdentifier,
  insertUser,
  isIdentifierBanned,
  updateLastActiveTime,
} from './user-repository.ts';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Recording every request would turn each read into a write.
const ACTIVITY_UPDATE_INTERVAL_MS = HOUR_MS;
const TOKEN_BYTE_COUNT = 32;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the id of the identifier's account, which is created at its first sign-in. */
export async function findOrCreateUser(
  { transaction, settings, currentTime }: TransactionContext,
  identifier: Identifier,
): Promise<string> {
  const user = await findUserByIdentifier(transaction, identifier);
  if (user?.status === 'deleting') {
    throw new ApiError(403, 'account_deleting', `userId ${user.id} has status deleting`);
  }
  if (user) {
    await updateLastActiveTime(transaction, user.id, currentTime);
    return user.id;
  }
  const identifierHash = hashIdentifier(settings, identifier);
  if (await isIdentifierBanned(transaction, identifierHash)) {
    throw new ApiError(403, 'account_banned', 'identifier belongs to a banned account');
  }
  return insertUser(transaction, { ...identifier, identifierHash }, currentTime);
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  { transaction, currentTime }: TransactionContext,
  userId: string,
  deviceName: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(transaction, {
    userId,
    deviceName,
    tokenHash: hashToken(token),
    createdAt: currentTime,
    lastUsedAt: currentTime,
  });
  return token;
}

export async function findSessionByToken(
  dependencies: Dependencies,
  token: string,
): Promise<Session | undefined> {
  const session = await findSessionByTokenHash(dependencies.database, hashToken(token));
  if (!session || session.status === 'deleting') {
    return undefined;
  }
  const idleDurationMs =
    dependencies.clock.getCurrentTime().getTime() - session.lastUsedAt.getTime();
  if (idleDurationMs >= SESSION_IDLE_TIMEOUT_MS) {
    return undefined;
  }
  if (idleDurationMs >= ACTIVITY_UPDATE_INTERVAL_MS) {
    await runSystemTransaction(dependencies, async ({ transaction, currentTime }) => {
      await updateLastActiveTime(transaction, session.userId, currentTime);
      await updateLastUseTime(transaction, session.id, currentTime);
    });
  }
  return session;
}

export async function listDeviceSessions(
  { transaction, userId, sessionId, currentTime }: RequestContext,
  pageQuery: PageQuery,
): Promise<Page<DeviceSession>> {
  const idleCutoffTime = addDuration(currentTime, -SESSION_IDLE_TIMEOUT_MS);
  const page = await listSessionsUsedAfter(transaction, userId, idleCutoffTime, pageQuery);
  return {
    ...page,
    items: page.items.map((session) => ({ ...session, isCurrent: session.id === sessionId })),
  };
}

/** Succeeds if the member has no such session, so that a retry does too. */
export async function revokeSession(context: RequestContext, sessionId: string): Promise<void> {
  await deleteSession(context.transaction, context.userId, sessionId);
  context.queueSignal(context.userId, { type: 'close_sockets', sessionId });
}

export async function revokeAllSessions(
  context: TransactionContext,
  userId: string,
): Promise<void> {
  await deleteUserSessions(context.transaction, userId);
  context.queueSignal(userId, { type: 'close_sockets' });
}
