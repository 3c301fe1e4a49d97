import { getPromptQuestion } from '@overlap/domain';
import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { appendMessage } from '../chat/index.ts';
import type { Match } from '../matches/index.ts';
import { screenText } from '../screening/index.ts';
import type { MemberRecord } from './member-repository.ts';
import type { LikeComment } from './schemas.ts';
import type { CommentColumns, Like } from './swipe-repository.ts';

function findQuotedText({ details }: MemberRecord, comment: LikeComment): string | undefined {
  if (comment.subject === 'photo') {
    const photoIndex = details.photoIds.indexOf(comment.photoId);
    return photoIndex >= 0 ? `Photo ${photoIndex + 1}` : undefined;
  }
  const prompt = details.prompts.find(({ promptId }) => promptId === comment.promptId);
  return prompt && `${getPromptQuestion(prompt.promptId)}\n${prompt.answer}`;
}

/** Screens `comment` and copies what it quotes, which `recipient` can edit before the match. */
export async function prepareLikeComment(
  context: RequestContext,
  recipient: MemberRecord,
  comment: LikeComment,
  isWarningConfirmed: boolean,
): Promise<CommentColumns> {
  const quotedText = findQuotedText(recipient, comment);
  if (quotedText === undefined) {
    throw new ApiError(
      409,
      'comment_subject_missing',
      `the commented ${comment.subject} is not on the profile of userId ${recipient.id}`,
    );
  }
  const isCommentFlagged = await screenText(
    context,
    { source: 'like_comment', sourceKey: String(recipient.userKey), text: comment.text },
    isWarningConfirmed,
  );
  return { commentText: comment.text, quotedText, isCommentFlagged };
}

/** Opens the chat of a new match with the comments of `likes`, in that order. */
export async function appendLikeComments(
  context: RequestContext,
  match: Match,
  likes: Like[],
): Promise<void> {
  for (const { id, senderId, commentText, quotedText, isCommentFlagged } of likes) {
    if (commentText !== null && quotedText !== null) {
      await appendMessage(context, match, {
        senderId,
        clientId: id,
        kind: 'text',
        body: commentText,
        quotedText,
        isFlagged: isCommentFlagged,
      });
    }
  }
}
