import type { RequestContext } from '../../http/request-context.ts';
import { getActiveMatchForUpdate, getPartnerId, type Match } from '../matches/index.ts';
import { sendNotification } from '../notifications/index.ts';
import { screenText } from '../screening/index.ts';
import { appendMessage, findMessageByClientId, type Message } from './message-repository.ts';
import type { MessageInput, TextMessage } from './schemas.ts';

async function createTextMessage(
  context: RequestContext,
  match: Match,
  { clientId, body, isWarningConfirmed = false }: MessageInput,
): Promise<Message> {
  const matchId = match.id;
  const isFlagged = await screenText(
    context,
    // A `clientId` is unique only within its match, so alone it could evade a second penalty.
    { source: 'message', sourceKey: `${matchId}:${clientId}`, text: body, matchId },
    isWarningConfirmed,
  );
  const message = await appendMessage(context, match, {
    senderId: context.userId,
    clientId,
    kind: 'text',
    body,
    isFlagged,
  });
  await sendNotification(context, {
    userId: getPartnerId(match, context.userId),
    type: 'new_message',
    sourceId: message.id,
    matchId,
  });
  return message;
}

/** A retry with the same `clientId` returns the existing message. */
export async function sendMessage(
  context: RequestContext,
  matchId: string,
  input: MessageInput,
): Promise<TextMessage> {
  const match = await getActiveMatchForUpdate(context, matchId);
  const message =
    (await findMessageByClientId(context, matchId, input.clientId, 'text')) ??
    (await createTextMessage(context, match, input));
  return { ...message, kind: 'text' };
}
