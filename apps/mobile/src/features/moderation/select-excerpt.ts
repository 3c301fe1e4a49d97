const EXCERPT_LENGTH = 8;
const FOLLOWING_MESSAGE_COUNT = 2;

/** Selects the messages around the reported one, or the latest if none is marked. */
export function selectExcerpt<Message extends { isReported: boolean }>(
  messages: Message[],
): Message[] {
  const reportedIndex = messages.findIndex(({ isReported }) => isReported);
  const endIndex =
    reportedIndex === -1 ? messages.length : reportedIndex + 1 + FOLLOWING_MESSAGE_COUNT;
  return messages.slice(0, Math.max(endIndex, EXCERPT_LENGTH)).slice(-EXCERPT_LENGTH);
}
