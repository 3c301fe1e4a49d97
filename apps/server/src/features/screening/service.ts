import { hash } from 'node:crypto';
import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { classifyMessage, isStatisticalOnly } from '../text-classification/index.ts';
import { adjustTrust } from '../trust/index.ts';
import { insertFlaggedText, isConfirmedProfileText, type AuthoredText } from './repository.ts';

/**
 * Screens text addressed to another member, and returns whether it is flagged. Flagged text
 * throws `warning_confirmation_required` until its author confirms the warning.
 */
export async function screenText(
  context: RequestContext,
  authoredText: AuthoredText,
  isWarningConfirmed: boolean,
): Promise<boolean> {
  const { flagged, categories } = classifyMessage(authoredText.text);
  if (!flagged) {
    return false;
  }
  const hasImmediatePenalty = !isStatisticalOnly(categories);
  if (!isWarningConfirmed) {
    throw new ApiError(
      422,
      'warning_confirmation_required',
      `the ${authoredText.source} text is flagged; repeat the request with isWarningConfirmed true`,
      { hasImmediatePenalty },
    );
  }
  const sourceId = await insertFlaggedText(context, authoredText, categories);
  if (sourceId && hasImmediatePenalty) {
    await adjustTrust(context, { userId: context.userId, reason: 'message_flagged', sourceId });
  }
  return true;
}

/**
 * Queues flagged profile text for the moderators, without a warning or a penalty.
 * Text that a moderator already removed throws `profile_text_rejected`.
 */
export async function screenProfileText(context: RequestContext, text: string): Promise<void> {
  const { flagged, categories } = classifyMessage(text);
  if (!flagged) {
    return;
  }
  const sourceKey = hash('sha256', text);
  if (await isConfirmedProfileText(context, sourceKey)) {
    throw new ApiError(422, 'profile_text_rejected', 'a moderator rejected this profile text');
  }
  await insertFlaggedText(context, { source: 'profile', sourceKey, text }, categories);
}
