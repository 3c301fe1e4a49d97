import { selectExcerpt } from './select-excerpt.ts';

test.each([
  { messageCount: 3, reportedIndex: 1, expectedRange: [0, 2] },
  { messageCount: 30, reportedIndex: undefined, expectedRange: [22, 29] },
  { messageCount: 30, reportedIndex: 0, expectedRange: [0, 7] },
  { messageCount: 30, reportedIndex: 15, expectedRange: [10, 17] },
  { messageCount: 30, reportedIndex: 29, expectedRange: [22, 29] },
])(
  'selects $expectedRange of $messageCount messages for reportedIndex $reportedIndex',
  ({ messageCount, reportedIndex, expectedRange }) => {
    const messages = Array.from({ length: messageCount }, (_, index) => ({
      index,
      isReported: index === reportedIndex,
    }));

    const excerpt = selectExcerpt(messages);

    expect([excerpt[0]?.index, excerpt.at(-1)?.index]).toEqual(expectedRange);
  },
);
