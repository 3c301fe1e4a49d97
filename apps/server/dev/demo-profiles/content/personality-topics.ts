import type { Topic } from './topic.ts';

export const PERSONALITY_TOPICS: Topic[] = [
  {
    matchesTraits: ({ lifestyle }) => lifestyle.socialEnergy <= 1,
    bioSentences: [
      "Quiet at first, then you'll wonder how to switch me off.",
      "I have a few close friends and I've had them forever.",
      'Much better across a small table than across a crowded room.',
    ],
    answers: {
      good_to_know: "If I go quiet, I'm usually content. You can always ask.",
      feel_at_ease: 'We can both stop talking and neither of us rushes to fix it.',
      usual_spot: 'In the kitchen at the party, helping with the dishes so I have something to do.',
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.socialEnergy >= 3,
    bioSentences: [
      'I make friends in elevators.',
      "I'm the one who turns “we should all get together” into an actual date and time.",
      'It takes me forty minutes to leave any party.',
    ],
    answers: {
      good_to_know: "We will run into someone I know. I'll introduce you properly, I promise.",
      as_a_child: 'Got moved for talking, and then talked to whoever I was moved next to.',
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.drinking === 0,
    bioSentences: [
      "I don't drink, but I'm very serious about dessert.",
      'No alcohol for me, which makes me a popular ride home.',
    ],
    answers: {
      good_to_know:
        "I don't drink. I don't mind if you do, and I'll never say no to ice cream instead.",
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.childrenPreference === 4,
    bioSentences: [
      "I'd love kids one day. My nieces say I'm ready.",
      "I want children, and I'd rather say so now than on date six.",
    ],
    answers: {
      ordinary_day_someday:
        'Packing lunches, hunting for one small shoe, and catching your eye over the chaos.',
    },
  },
  {
    matchesTraits: ({ age, lifestyle }) => age < 47 && lifestyle.childrenPreference === 0,
    bioSentences: ["Kids aren't in my plans, though I'm glad to spoil other people's."],
    answers: {
      good_to_know:
        "I don't want children. I've thought about it properly and I'm happy with the answer.",
    },
  },
  {
    matchesTraits: ({ topValues }) => topValues.includes('honesty'),
    bioSentences: [
      'I say what I mean, and my face says it slightly earlier.',
      "I'll tell you if there's something in your teeth.",
      'Hopeless liar, so I gave it up.',
      "You won't have to guess where you stand with me.",
    ],
    answers: {
      friends_rely_on_me: 'The real answer. They ask someone else first if they want the nice one.',
      when_we_disagree: "Tell you the same day, kindly, instead of saying “it's fine” for a week.",
    },
  },
  {
    matchesTraits: ({ topValues }) => topValues.includes('kindness'),
    bioSentences: [
      'I remember birthdays without being reminded.',
      'I get asked for directions everywhere, and usually end up taking people there.',
      "I have spare keys to four of my neighbors' places.",
      'Soft-hearted and no longer embarrassed about it.',
    ],
    answers: {
      first_thing_i_notice: 'Whether they go back to the person who got interrupted.',
      show_i_care: 'I remember the thing you were dreading on Thursday, and I ask on Thursday.',
    },
  },
  {
    matchesTraits: ({ topValues }) => topValues.includes('family'),
    bioSentences: [
      'I come from a big, loud family and call home more than I admit.',
      'My sister is my best friend and has approved this profile.',
      'Oldest of four, so I always have tissues and a plan.',
    ],
    answers: {
      tradition_i_keep:
        'Friday dinner with my family. Same table, same argument about who sits where.',
      good_life: 'The people I love living close enough to drop by without texting.',
    },
  },
  {
    matchesTraits: ({ topValues }) => topValues.includes('growth'),
    bioSentences: [
      "Every year I sign up for one thing I'm bound to be bad at.",
      'I ask a lot of questions and like having my mind changed.',
      "Getting better at saying “I don't know”.",
    ],
    answers: {
      learning_now: 'To ask for help before the point where it becomes a funny story.',
      advice_i_kept:
        "“You're allowed to be new at things.” From a driving instructor, on my third attempt.",
    },
  },
  {
    matchesTraits: ({ topValues }) => topValues.includes('adventure'),
    bioSentences: [
      'I tend to say yes first and check the map later.',
      'Most of my good stories start with a wrong turn.',
    ],
    answers: {
      never_outgrow: "Needing to know what's around the next corner, and the one after that.",
    },
  },
  {
    matchesTraits: ({ topValues }) => topValues.includes('independence'),
    bioSentences: [
      "I like my own company, so it means something when I'd rather have yours.",
      'Perfectly happy at a table for one, but there is a second chair.',
    ],
    answers: {
      my_pace: 'A couple of evenings a week, and full lives to tell each other about.',
    },
  },
  {
    matchesTraits: ({ topValues }) => topValues.includes('ambition'),
    bioSentences: [
      "I care a lot about what I do, and I'm learning to stop at six.",
      'I have a five-year plan, in pencil.',
    ],
    answers: {
      someday_project: 'Working for myself. I already have the name and a notebook full of sums.',
    },
  },
  {
    matchesTraits: ({ topValues }) => topValues.includes('faith'),
    bioSentences: [
      'My faith is a quiet but steady part of my week.',
      'Faith matters to me, and so does being curious about yours.',
    ],
    answers: {
      good_life: 'Faith, useful work and a table with room for one more.',
    },
  },
];
