import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import {
  addDuration,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  type Identifier,
} from '@overlap/domain';
import { runSystemTransaction, type TransactionContext } from '../../database/transaction.ts';
import type { Dependencies, Settings } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { deleteCode, findCodeForUpdate, upsertCode } from './code-repository.ts';
import { hashIdentifier } from './identifiers.ts';

const MAX_ATTEMPT_COUNT = 5;
const IDENTIFIER_RATE_LIMITS: RateLimit[] = [
  { name: 'code_by_identifier', maxRequestCount: 10, windowSeconds: 900 },
  { name: 'code_by_identifier_daily', maxRequestCount: 30, windowSeconds: 86_400 },
];

function hashCode(settings: Settings, identifier: Identifier, code: string): Buffer {
  return createHmac('sha256', settings.secretKey)
    .update(`code:${code}:${identifier.value}`)
    .digest();
}

/** Sends a code that replaces the previous one. It never reads whether the account exists. */
export async function issueCode(dependencies: Dependencies, identifier: Identifier): Promise<void> {
  const { providers, rateLimiter, settings, logger } = dependencies;
  const codeSender = providers.codeSenders[identifier.kind];
  if (!codeSender) {
    throw new ApiError(
      400,
      'sign_in_method_unavailable',
      `kind ${identifier.kind} has no code sender`,
    );
  }
  const identifierHash = hashIdentifier(settings, identifier);
  for (const rateLimit of IDENTIFIER_RATE_LIMITS) {
    await rateLimiter.countRequest(rateLimit, identifierHash.toString('base64url'));
  }

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await runSystemTransaction(dependencies, ({ transaction, currentTime }) =>
    upsertCode(transaction, {
      identifierHash,
      codeHash: hashCode(settings, identifier, code),
      attemptCount: 0,
      expiresAt: addDuration(currentTime, SIGN_IN_CODE_LIFETIME_MS),
    }),
  );

  try {
    await codeSender.sendCode(identifier.value, code);
  } catch (error) {
    logger.error({ error, kind: identifier.kind }, 'code delivery failed');
    throw new ApiError(502, 'code_delivery_failed', `the ${identifier.kind} code sender failed`);
  }
}

/**
 * Consumes `code` and runs `operation` in the same system transaction. Every failure has the same
 * error, or anyone could poll an identifier to learn that its owner is signing in.
 */
export async function redeemCode<Result>(
  dependencies: Dependencies,
  identifier: Identifier,
  code: string,
  operation: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const { settings } = dependencies;
  // A failure returns undefined, since throwing would roll back the attempt count.
  const outcome = await runSystemTransaction(dependencies, async (context) => {
    const { transaction, currentTime } = context;
    const storedCode = await findCodeForUpdate(transaction, hashIdentifier(settings, identifier));
    if (
      !storedCode ||
      storedCode.expiresAt <= currentTime ||
      storedCode.attemptCount >= MAX_ATTEMPT_COUNT
    ) {
      return undefined;
    }
    if (!timingSafeEqual(storedCode.codeHash, hashCode(settings, identifier, code))) {
      await upsertCode(transaction, { ...storedCode, attemptCount: storedCode.attemptCount + 1 });
      return undefined;
    }
    await deleteCode(transaction, storedCode.identifierHash);
    return { result: await operation(context) };
  });
  if (!outcome) {
    throw new ApiError(401, 'invalid_code', 'code is invalid, expired or past its attempt limit');
  }
  return outcome.result;
}
