import type { Topic } from './topic.ts';

export const GOAL_TOPICS: Topic[] = [
  {
    matchesTraits: ({ goals }) => goals[0] === 'partnership',
    bioSentences: [
      'Looking for someone to be on the same team with.',
      "I'd like something that lasts, and I'm happy to get there slowly.",
      'Hoping to meet the person I want to tell things to first.',
      "Life is good. I'd just like someone to turn to and say “look at that”.",
      'Here for a real relationship, errands included.',
      'Ready for something steady with someone who laughs easily.',
      "I'd like to be somebody's emergency contact eventually.",
      "After something long-term. Let's start with an hour and see.",
      "If you want something serious that doesn't feel heavy, say hello.",
      'Would love to delete this app for a good reason.',
    ],
    answers: {
      looking_for: [
        'Someone who makes a dull Tuesday better and lets me do the same for them.',
        "A partner who's curious, keeps their word and lets me have the window seat.",
        'Something mutual. I text, you text back, nobody has to consult a friend.',
      ],
    },
  },
  {
    matchesTraits: ({ goals }) => goals[0] === 'marriage',
    bioSentences: [
      "I'd like to get married one day, and I'm not shy about saying it.",
      'Hoping for a small wedding and a very long marriage.',
      "Dating with marriage in mind, but first let's see if we like each other.",
      'I want what my grandparents had: fifty years and still flirting.',
      "Looking for the person I'll still be telling these same stories to at eighty.",
      "In no rush, but I do know I'm looking for someone to marry.",
    ],
    answers: {
      looking_for: [
        "Someone to marry, eventually. For now, someone I can't stop talking to.",
        "My last first date, with a person who's kind when things go wrong.",
      ],
    },
  },
  {
    matchesTraits: ({ goals }) => goals[0] === 'companionship',
    bioSentences: [
      'Looking for good company and someone to save a seat for.',
      "I'd love someone to share dinners and small news with.",
      'Mostly I miss having someone to ask “how was your day?”',
      'Hoping for easy company, with no script for where it goes.',
    ],
    answers: {
      looking_for: [
        'A regular plus-one for the big occasions and the very small ones.',
        "Warm, steady company. Someone who's glad when it's me calling.",
      ],
    },
  },
  {
    matchesTraits: ({ goals }) => goals[0] === 'friendship',
    bioSentences: [
      'Friendship first. All the best things in my life started that way.',
      "Half my friends moved away, so I'm taking applications.",
      "Here to meet people I'd happily lose an afternoon with.",
    ],
    answers: {
      looking_for: 'A friend, to begin with. The kind you can call with no reason prepared.',
    },
  },
  {
    matchesTraits: ({ goals }) => goals[0] === 'casual',
    bioSentences: [
      'Keeping things light for now, and upfront about it.',
      'Not after anything serious, just good evenings with someone considerate.',
      'Here for fun dates and clear communication.',
    ],
    answers: {
      looking_for: 'Something relaxed and honest. Good dates, no five-year plan.',
    },
  },
];
