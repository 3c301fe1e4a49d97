import type { Hobby } from './topic.ts';

export const ACTIVE_HOBBIES: Hobby[] = [
  {
    matchesTraits: ({ lifestyle }) => lifestyle.activity >= 2,
    weight: 30,
    sundayMorning: 'An early hike',
    sundayEvening: "picking next weekend's hike off a paper map",
    pleasures: [
      'taking my boots off after a hike',
      'an orange halfway through a hike',
      'an empty hiking trail',
    ],
    bioSentences: [
      "Most Saturdays I'm hiking, usually with far too many snacks.",
      'I hike slowly and stop for every view.',
      "There's a pair of hiking boots by my door that has never been fully dry.",
      'If I say the hike is “mostly flat”, ask a follow-up question.',
      'I started hiking to get away from my phone and it stuck.',
      'Happiest about two hours into a hike, when everyone has stopped talking about work.',
      "I'm working through a hiking guide from 1994. Some of the paths still exist.",
      "Will hike in any weather if there's lunch at the end.",
      'On days off I hike, as far out as the bus will take me.',
      'My dad made us hike every weekend and, annoyingly, he was right.',
      'I hike for the sandwich at the top.',
      "Give me a free day and I'll spend it hiking up something.",
      "I've done the same hike in every month of the year. November wins.",
      "Outside work it's hiking, or checking the weather for hiking.",
      "On group hikes I'm at the back, keeping the slowest person company.",
      "A good hike fixes most of what's wrong with me.",
    ],
    answers: {
      worth_waking_early: 'Hiking up through fog and coming out on top of it.',
      place_to_show_you:
        'A ridge I hike every fall. The last twenty minutes are awful and then you forgive me.',
      free_month: 'Hike hut to hut across Slovenia and come home insufferable about it.',
      quietly_proud: 'My first solo hike. Four days, one wrong turn, no one to blame.',
      small_luxury: 'Expensive hiking socks. I was a skeptic too.',
      good_first_date:
        "A short, busy hike. It's easier to talk when you're both facing the same way.",
      changed_my_mind: 'Reaching the top. Some of my best hikes ended at a nice rock halfway up.',
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.activity >= 3 && lifestyle.smoking <= 1,
    weight: 7,
    sundayMorning: 'Running before the streets wake up',
    sundayEvening: 'some very slow jogging at dusk',
    pleasures: ['running in light rain', 'the shower after running'],
    bioSentences: [
      'I go running four mornings a week and am much nicer for it.',
      'Joined a running club for the exercise, stayed for the gossip.',
      'Training for a half marathon and trying not to bring it up. Going well, as you can see.',
      'Running is how I learn my way around anywhere new.',
    ],
    answers: {
      quietly_proud: 'Finishing a marathon just behind a man dressed as a pineapple.',
      morning_ritual: 'Running shoes on before my brain can file an objection.',
      tradition_i_keep: "Running on New Year's Day, when the whole town is asleep.",
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.activity >= 2,
    weight: 5,
    sundayMorning: 'A bike ride with no route',
    sundayEvening: 'cycling home the long way',
    pleasures: ['cycling with a tailwind', 'a bike ride with all green lights'],
    bioSentences: [
      'I get everywhere by cycling, so please excuse the helmet hair.',
      'My bike rides are planned entirely around where to stop and eat.',
      'Took up cycling to save on bus fare. It has not saved me money.',
    ],
    answers: {
      long_way_round:
        'Cycling the Danube, forty kilometers a day, stopping at anything with a terrace.',
      could_teach_you: 'How to fix a flat in ten minutes. Years of cycling over broken glass.',
      never_outgrow: "Shouting a little when I'm cycling downhill.",
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.activity >= 1,
    weight: 6,
    sundayMorning: 'Yoga with the windows open',
    sundayEvening: 'the kind of yoga that is mostly lying down',
    pleasures: ['the last five minutes of yoga', 'yoga in a patch of sun'],
    bioSentences: [
      'Three years of yoga and my toes are finally within sight.',
      'Tuesday night yoga is the one appointment I never move.',
      'I do yoga in my living room, with occasional damage to the lamp.',
    ],
    answers: {
      happily_bad_at: "Balancing in yoga. I take the spot by the wall for everyone's safety.",
      after_long_day: 'Roll out the yoga mat. Sometimes I even do something on it.',
      changed_my_mind: "Yoga. I went once to prove I'd hate it and now I own two mats.",
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.activity >= 2,
    weight: 4,
    sundayMorning: 'A cold swim',
    sundayEvening: 'a swim just before closing time',
    pleasures: ['a swimming lane to myself', 'a warm towel after a swim'],
    bioSentences: [
      'I swim in cold water all year and yes, I will tell you about it.',
      "I keep a towel in my bag in case there's somewhere to swim.",
      'Swimming laps is where I do my best thinking.',
    ],
    answers: {
      quietly_proud: 'Learning to swim as an adult, in a class where everyone else was seven.',
      worth_waking_early: "A swim while there's still mist on the water.",
      favorite_season:
        'Early September. Still warm enough to swim and everyone else has gone home.',
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.activity >= 3,
    weight: 4,
    sundayMorning: "Bouldering while it's quiet",
    sundayEvening: 'an hour of bouldering',
    pleasures: ['finishing a bouldering problem', 'tired arms after bouldering'],
    bioSentences: [
      'I go bouldering twice a week, which is mostly sitting on a mat and pointing.',
      'Scared of heights, took up rock climbing anyway.',
      "My hands are a mess from bouldering and I'm weirdly proud of it.",
    ],
    answers: {
      lose_track_of_time:
        "I'm one move from the top of a bouldering problem. I've been one move away since March.",
      try_together: "Bouldering. Everyone looks silly the first time, so it's a fair start.",
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.activity >= 1 && lifestyle.socialEnergy >= 2,
    weight: 5,
    sundayMorning: 'Dancing around the kitchen',
    sundayEvening: 'dancing somewhere with a wooden floor',
    pleasures: ['dancing in socks', 'sore feet from dancing'],
    bioSentences: [
      'Thursdays are for dancing. I still count under my breath.',
      'First one dancing at every wedding, last to find my shoes.',
      "A friend dragged me to a dance class two years ago. She quit, I didn't.",
    ],
    answers: {
      could_teach_you: 'Enough dancing to survive a wedding. Give me one song.',
      surprising_fact: 'I have a regional dance trophy. I was nine, but it counts.',
      never_outgrow: 'Dancing in the supermarket when they play something good.',
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.activity >= 1,
    weight: 4,
    sundayMorning: 'Waking up on a camping trip',
    sundayEvening: 'plotting the next camping trip',
    pleasures: ["breakfast when you're camping", 'a sweater that still smells of camping'],
    bioSentences: [
      'From May to October I go camping whenever the forecast is merely bad.',
      "I like camping, but I bring a real pillow and won't apologize.",
      'My camping gear is better organized than anything else I own.',
    ],
    answers: {
      tradition_i_keep: 'Camping with the same four friends every June. It has rained every time.',
      place_to_show_you: 'A camping spot with no signal and a stream loud enough to sleep to.',
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.activity >= 2,
    weight: 2,
    sundayMorning: 'Tennis before it gets hot',
    sundayEvening: 'tennis until we lose the light',
    pleasures: ['a new can of tennis balls', 'one clean tennis serve'],
    bioSentences: [
      'I play tennis with great commitment and no backhand.',
      "I've lost at tennis to the same friend every week for three years.",
    ],
    answers: {
      happily_bad_at: 'Tennis. I apologize after nearly every shot, including the good ones.',
      try_together: "Doubles tennis. You'll learn everything about me in one set.",
    },
  },
  {
    weight: 6,
    sundayMorning: 'Taking the dog somewhere muddy',
    sundayEvening: 'the sofa with the dog on my feet',
    pleasures: ["my dog's enormous sighs", 'being greeted by my dog'],
    bioSentences: [
      'I live with an elderly dog named Walter, who has the final say.',
      'My dog is more popular in the neighborhood than I am.',
      'Agreed to look after a dog for one weekend. That was two years ago.',
      'I know every dog on my street by name and none of the owners.',
    ],
    answers: {
      always_makes_me_laugh: 'My dog trying to get a very long stick through a normal-sized gate.',
      morning_ritual: 'With a dog staring at me from four inches away.',
      good_to_know: 'My dog will like you immediately. It means nothing, she likes everyone.',
      home_feels_like: 'Dog hair on everything and a tail thumping when I put the key in.',
    },
  },
  {
    weight: 2,
    sundayMorning: 'Birdwatching with a thermos',
    sundayEvening: 'a bit of birdwatching at dusk',
    pleasures: ['birdwatching from the bus stop', 'a lucky morning of birdwatching'],
    bioSentences: [
      'I got into birdwatching as a joke and now I own two pairs of binoculars.',
      'I may stop mid-sentence for a heron. Birdwatching does that to you.',
    ],
    answers: {
      worth_waking_early: 'Birdwatching in May, when everything is shouting at once.',
      ask_me_about: 'The kingfisher. Two years of birdwatching for four seconds, and worth it.',
    },
  },
];
