import { APP_NAME, describeNotification, isPushEnabled, pushDataSchema } from '@overlap/domain';
import { z } from 'zod';
import type { Transaction } from '../../database/database.ts';
import type { PushMessage } from '../../providers/push/push-sender.ts';
import { getPreferences } from './preference-repository.ts';
import { findActivePartner, findPreviewMessage } from './push-repository.ts';

// The FCM payload holds the text twice, at up to 4 bytes a code point, within 4,096 bytes.
const MAX_PREVIEW_LENGTH = 160;

export const pushSubjectSchema = pushDataSchema.extend({
  userId: z.uuid(),
  /** The match, message, date plan, photo or case. */
  sourceId: z.uuid(),
  /** The ISO instant of a cancelled date. */
  slot: z.iso.datetime().optional(),
});
export type PushSubject = z.infer<typeof pushSubjectSchema>;

function truncatePreview(text: string): string {
  const codePoints = Array.from(text);
  return codePoints.length > MAX_PREVIEW_LENGTH
    ? `${codePoints.slice(0, MAX_PREVIEW_LENGTH).join('')}…`
    : text;
}

async function buildPreviewText(
  transaction: Transaction,
  { type, sourceId }: PushSubject,
  partnerName: string,
): Promise<string> {
  const message = type === 'new_message' && (await findPreviewMessage(transaction, sourceId));
  return message
    ? `${partnerName}: ${truncatePreview(message.body)}`
    : describeNotification({ type, partnerName });
}

/** Returns undefined if the member has disabled this type of push, or its match has ended. */
export async function buildPushMessage(
  transaction: Transaction,
  subject: PushSubject,
  timeZone: string,
): Promise<PushMessage | undefined> {
  const { userId, type, sourceId, matchId } = subject;
  const preferences = await getPreferences(transaction, userId);
  const partner = matchId && (await findActivePartner(transaction, matchId, userId));
  const hasMatchEnded = matchId !== undefined && !partner;
  if (hasMatchEnded || !isPushEnabled(preferences, type)) {
    return undefined;
  }
  return {
    title: APP_NAME,
    body:
      partner && preferences.isPreviewEnabled
        ? await buildPreviewText(transaction, subject, partner.name)
        : describeNotification(subject, timeZone),
    data: { type, ...(matchId && { matchId }) },
    collapseKey: `${type}:${matchId ?? sourceId}`,
  };
}
