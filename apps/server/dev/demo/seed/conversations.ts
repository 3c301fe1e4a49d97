import type { DemoMessage } from '../demo-messages.ts';

export interface Conversation {
  startOffsetHours: number;
  /**
   * A game or a date proposal is answered only if another message follows it. The partner sends
   * the last message, or the responder would add a reply at the first start.
   */
  messages: [sender: 'account' | 'partner', message: DemoMessage][];
}

const FINISHED_DATE: Conversation = {
  startOffsetHours: 120,
  messages: [
    ['partner', 'Our radar is nearly a full circle. Should we be suspicious?'],
    ['account', 'Very. I think we need to investigate in person.'],
    ['partner', { title: 'Dumplings and a stroll', place: 'Clement Street', dayOffsets: [3, 4] }],
    ['account', 'Booked. I will be the one who orders too much.'],
    ['partner', 'There is no such thing. See you there!'],
  ],
};

const CONFIRMED_DATE: Conversation = {
  startOffsetHours: 50,
  messages: [
    ['account', 'Hi! One important question before we go any further.'],
    ['account', { kind: 'this_or_that', promptId: 'this_or_that_8', optionIndex: 0 }],
    ['partner', 'That was a cruel choice. I can lose an afternoon in either.'],
    ['account', { title: 'Books, then records', place: 'Valencia Street', dayOffsets: [5, 6] }],
    ['partner', 'Yes please. We each pick one thing for the other?'],
  ],
};

const DATE_PROPOSAL: Conversation = {
  startOffsetHours: 22,
  messages: [
    ['partner', 'What is your favourite view in the city?'],
    ['account', 'Bernal Heights, just before the fog rolls in. Yours?'],
    ['partner', 'The bay from the ferry, with something warm to drink. I can prove it.'],
    ['partner', { title: 'Tea by the water', place: 'Ferry Building', dayOffsets: [5, 7, 9] }],
  ],
};

const OPEN_GAME: Conversation = {
  startOffsetHours: 6,
  messages: [
    ['account', 'I am terrible at first messages, so: hello!'],
    ['partner', 'A classic for a reason. Let me make it easier.'],
    [
      'partner',
      {
        kind: 'two_truths',
        statements: ['I was born on a boat', 'I have never had coffee', 'I can juggle five balls'],
        lieIndex: 1,
      },
    ],
  ],
};

const UNREAD_TEXT: Conversation = {
  startOffsetHours: 2,
  messages: [
    ['partner', 'Hello! What was the best part of your week?'],
    ['account', 'A long dinner with friends I had not seen in a year. And yours?'],
    ['partner', "My neighbour's dog finally decided to trust me."],
    ['partner', 'It only took eight months and a lot of cheese.'],
  ],
};

const NEW_MATCH: Conversation = { startOffsetHours: 1, messages: [] };

export const CONVERSATIONS = [
  FINISHED_DATE,
  CONFIRMED_DATE,
  DATE_PROPOSAL,
  OPEN_GAME,
  UNREAD_TEXT,
  NEW_MATCH,
];
