import { buildConversation, buildMatch } from '../../../test/support/chat-factories.ts';
import type { MatchSummary } from '../chat/delivery/conversation.ts';
import { mergeMatches } from './merge-matches.ts';

const LISTED_MATCH = buildMatch({ lastSequence: 5, lastActivityAt: '2027-01-08T12:00:00Z' });
const PAGES = [{ items: [LISTED_MATCH], nextCursor: 'cursor' }];

function mergeWithCachedMatch(match: MatchSummary) {
  const conversations = { [match.id]: buildConversation({ match }) };
  return mergeMatches(PAGES, { conversations, endedMatchIds: [] });
}

test('a newer cached match replaces the listed one', () => {
  const match = { ...LISTED_MATCH, lastSequence: 6 };

  expect(mergeWithCachedMatch(match)).toEqual([match]);
});

test('an older cached match does not replace the listed one', () => {
  expect(mergeWithCachedMatch({ ...LISTED_MATCH, lastSequence: 4 })).toEqual([LISTED_MATCH]);
});

test('a new match is listed first', () => {
  const match = buildMatch({ id: 'new', lastActivityAt: '2027-01-09T12:00:00Z' });

  expect(mergeWithCachedMatch(match)).toEqual([match, LISTED_MATCH]);
});

test('a cached match from a page that has not loaded is omitted', () => {
  const match = buildMatch({ id: 'old', lastActivityAt: '2027-01-07T12:00:00Z' });

  expect(mergeWithCachedMatch(match)).toEqual([LISTED_MATCH]);
});

test('an ended match is omitted', () => {
  expect(mergeMatches(PAGES, { conversations: {}, endedMatchIds: [LISTED_MATCH.id] })).toEqual([]);
});
