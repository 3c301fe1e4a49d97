import { isAdverseDecision, type CaseDecision } from '@overlap/domain';
import type { RequestContext } from '../../../http/request-context.ts';
import { sendNotification } from '../../notifications/index.ts';
import { isStatisticalOnly } from '../../text-classification/index.ts';
import { adjustTrust } from '../../trust/index.ts';
import type { CaseEvidence } from '../evidence-schemas.ts';
import {
  getFlaggedText,
  listSurroundingMessages,
  removeProfileText,
  updateFlaggedTextState,
  type FlaggedText,
} from './repository.ts';

export async function getFlaggedTextEvidence(
  { transaction }: RequestContext,
  flaggedTextId: string,
): Promise<CaseEvidence> {
  const { source, text } = await getFlaggedText(transaction, flaggedTextId);
  const messages = await listSurroundingMessages(transaction, flaggedTextId);
  return { kind: 'flagged_text', source, text, messages };
}

async function clearFlaggedText(context: RequestContext, flaggedText: FlaggedText): Promise<void> {
  const { id: sourceId, authorId: userId, source, categories } = flaggedText;
  await updateFlaggedTextState(context.transaction, sourceId, 'cleared');
  const wasPenalized = source !== 'profile' && !isStatisticalOnly(categories);
  if (wasPenalized) {
    await adjustTrust(context, { userId, reason: 'message_cleared', sourceId });
  }
}

async function confirmFlaggedText(
  context: RequestContext,
  flaggedText: FlaggedText,
): Promise<void> {
  const { id: sourceId, authorId: userId } = flaggedText;
  await updateFlaggedTextState(context.transaction, sourceId, 'confirmed');
  if (flaggedText.source === 'profile') {
    await removeProfileText(context.transaction, sourceId);
  } else {
    // The ledger ignores this if sending the text already applied it.
    await adjustTrust(context, { userId, reason: 'message_flagged', sourceId });
  }
}

export async function decideFlaggedText(
  context: RequestContext,
  flaggedTextId: string,
  decision: CaseDecision,
): Promise<void> {
  const flaggedText = await getFlaggedText(context.transaction, flaggedTextId);
  if (isAdverseDecision(decision)) {
    await confirmFlaggedText(context, flaggedText);
  } else {
    await clearFlaggedText(context, flaggedText);
  }
  // A warning or a ban has its own notification.
  if (decision.action === 'reject') {
    await sendNotification(context, {
      userId: flaggedText.authorId,
      type: 'account_updated',
      sourceId: flaggedTextId,
      reason: decision.reason,
    });
  }
}
