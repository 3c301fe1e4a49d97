import { randomUUID } from 'node:crypto';
import { getPromptQuestion } from '@overlap/domain';
import { queryAsMember, type TestMember } from '../../../test/factories.ts';
import { FLAGGED_MESSAGE, listStoredMessages } from '../../../test/features/chat.ts';
import {
  buildPromptComment,
  createViewerPair,
  getReceivedLikes,
  listCards,
  sendSwipe,
} from '../../../test/features/discovery.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

const QUOTED_PROMPT = `${getPromptQuestion('perfect_sunday')}\nA long walk, then lunch outside.`;

function sendComment(member: TestMember, target: TestMember, text: string, fields?: object) {
  const comment = buildPromptComment(text);
  return sendSwipe(member, target, 'like', { comment, ...fields });
}

test('both comments open the chat, in the order of the likes', async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendComment(other, viewer, 'Where to?');

  await sendComment(viewer, other, 'Same here!');

  expect(await listStoredMessages(server)).toMatchObject([
    { senderId: other.id, body: 'Where to?', quotedText: QUOTED_PROMPT },
    { senderId: viewer.id, body: 'Same here!', quotedText: QUOTED_PROMPT },
  ]);
});

test('a retry posts no second message', async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(other, viewer, 'like');

  await sendComment(viewer, other, 'Where to?');
  await sendComment(viewer, other, 'Where to?');

  expect(await listStoredMessages(server)).toHaveLength(1);
});

test('a comment on a photo quotes its position', async () => {
  const { viewer, other } = await createViewerPair(server, {}, { isPremium: true });
  const [card] = await listCards(viewer);
  const comment = { subject: 'photo', photoId: card?.photos[1]?.id, text: 'Nice view' };

  await sendSwipe(viewer, other, 'like', { comment });

  const { items } = await getReceivedLikes(other);
  expect(items[0].comment).toEqual({ text: 'Nice view', quotedText: 'Photo 2' });
});

test.each([
  { subject: 'prompt', promptId: 'removed_prompt' },
  { subject: 'photo', photoId: randomUUID() },
])('rejects a comment on a $subject that is not on the profile', async (subject) => {
  const { viewer, other } = await createViewerPair(server);

  const response = await sendSwipe(viewer, other, 'like', { comment: { ...subject, text: 'Hi' } });

  expect([response.statusCode, response.json().code]).toEqual([409, 'comment_subject_missing']);
});

test('rejects a pass with a comment', async () => {
  const { viewer, other } = await createViewerPair(server);

  expect((await sendComment(viewer, other, 'Hi', { kind: 'pass' })).statusCode).toBe(400);
});

test('a flagged comment stores and spends nothing until the warning is confirmed', async () => {
  const { viewer, other } = await createViewerPair(server);

  const response = await sendComment(viewer, other, FLAGGED_MESSAGE);

  expect(response.json().code).toBe('warning_confirmation_required');
  expect((await viewer.get('/v1/discovery/cards')).json()).toMatchObject({
    cards: [{ id: other.id }],
    allowance: { remainingLikeCount: 50 },
  });
});

test('a confirmed flagged comment becomes a flagged message', async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendComment(other, viewer, FLAGGED_MESSAGE, { isWarningConfirmed: true });

  await sendSwipe(viewer, other, 'like');

  expect(await listStoredMessages(server)).toMatchObject([{ senderId: other.id, isFlagged: true }]);
});

test('the liked-you list withholds a flagged comment', async () => {
  const { viewer, other } = await createViewerPair(server, { isPremium: true });

  await sendComment(other, viewer, FLAGGED_MESSAGE, { isWarningConfirmed: true });

  expect((await getReceivedLikes(viewer)).items).toMatchObject([{ comment: null }]);
});

test("the database refuses a message in the partner's name that is not their comment", async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendComment(other, viewer, 'Where to?');
  const { matchId } = (await sendSwipe(viewer, other, 'like')).json();

  const insertion = queryAsMember(
    server,
    viewer,
    `insert into messages
       (match_id, sender_id, client_id, kind, body, is_flagged, sequence, change_sequence, created_at)
     select '${matchId}', sender_id, id, 'text', 'Altered', false, 9, 9, now() from received_likes`,
  );

  await expect(insertion).rejects.toThrow('row-level security');
});
