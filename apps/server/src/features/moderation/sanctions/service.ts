import { ApiError, NotFoundError } from '../../../http/api-error.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { endOwnWarning, findAppeal, insertAppeal, listActiveSanctions } from './repository.ts';
import type { ActiveSanctions } from './schemas.ts';

export async function getActiveSanctions({
  transaction,
  userId,
}: RequestContext): Promise<ActiveSanctions> {
  const sanctions = await listActiveSanctions(transaction, userId);
  const warning = sanctions.find(({ kind }) => kind === 'warning') ?? null;
  const ban = sanctions.find(({ kind }) => kind === 'ban');
  if (!ban) {
    return { warning, ban: null };
  }
  return { warning, ban: { ...ban, appeal: (await findAppeal(transaction, ban.id)) ?? null } };
}

/** Succeeds if the member has no such warning, so that a retry does too. */
export async function acknowledgeWarning(
  context: RequestContext,
  warningId: string,
): Promise<void> {
  await endOwnWarning(context.transaction, warningId, context.currentTime);
  context.queueSignal(context.userId, { type: 'account_changed' });
}

/** A ban can be appealed once. A request with the same text is a retry. */
export async function submitAppeal(
  context: RequestContext,
  banId: string,
  text: string,
): Promise<void> {
  const { ban } = await getActiveSanctions(context);
  if (ban?.id !== banId) {
    throw new NotFoundError('banId', banId);
  }
  await insertAppeal(context.transaction, { banId, text, createdAt: context.currentTime });
  const appeal = await findAppeal(context.transaction, banId);
  if (appeal?.text !== text) {
    throw new ApiError(409, 'appeal_exists', `banId ${banId} already has an appeal`);
  }
}
