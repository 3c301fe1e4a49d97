import type { Hobby } from './topic.ts';

export const HOME_HOBBIES: Hobby[] = [
  {
    weight: 30,
    sundayMorning: 'Cooking a proper breakfast',
    sundayEvening: 'cooking something that takes all evening',
    pleasures: [
      'cooking with the radio on',
      'the smell of onions cooking',
      'cooking without a recipe',
    ],
    bioSentences: [
      'I love cooking and have never once made the right amount of rice.',
      "Cooking is how I unwind. You'd be on chopping duty.",
      'I cook like my grandmother: no measurements, lots of opinions.',
      "I'm at my best cooking dinner out of a nearly empty fridge.",
      "By lunchtime I'm usually thinking about what to cook tonight.",
      'I cook one new thing every week, with about a 70% success rate.',
      'I only know how to cook for six, so there are always leftovers.',
      'Good cook, terrible at cleaning as I go.',
      "Most nights you'll find me cooking with a towel over my shoulder.",
      'I learned to cook out of homesickness and got pretty good.',
      'When I cook, I double the garlic and hope for the best.',
      "I'll happily cook if you'll sit on the counter and talk to me.",
      'My cooking is going through a noodle phase.',
      'I cook for friends on Fridays and hover while they take the first bite.',
      'I love cooking, in a kitchen the size of a closet.',
      'Weekends are for cooking things that use every pan.',
    ],
    answers: {
      comfort_meal: [
        "My mother's lentil soup. I cook it exactly the way she says and hers is still better.",
        'Rice, a fried egg and too much chili. The first thing I ever learned to cook.',
      ],
      show_i_care: 'I cook. If you mention a dish once, expect it within the month.',
      could_teach_you: 'How to cook five good dinners that all start with one onion.',
      harmless_opinion: 'Any recipe that says onions cook in five minutes is lying to you.',
      tradition_to_start:
        'Cooking a dish from a different country each month, in alphabetical order.',
      after_long_day: "Cook something with a lot of chopping. By the second carrot I'm fine.",
      someday_project:
        "Getting my family's cooking down on paper while there's still someone to ask what “enough” means.",
    },
  },
  {
    weight: 23,
    sundayMorning: 'Coffee in bed',
    sundayEvening: 'one last coffee somewhere with a view',
    pleasures: [
      'the first coffee of the day',
      'coffee in a proper cup',
      'coffee someone else made',
    ],
    bioSentences: [
      "I weigh my coffee beans, but I won't judge yours.",
      'Friendly before coffee, interesting after.',
      'The coffee place on my corner starts my order when I cross the street.',
      'On a long, unscientific search for the best coffee in town.',
      'I own four ways to make coffee and one frying pan.',
      "I can make one coffee last an entire afternoon if the company's good.",
      "I'll cross town for good coffee and call it exercise.",
      "I make coffee in a dented pot that's older than I am.",
      'I love coffee so much that I look forward to it at bedtime.',
      'Most of my friendships are conducted over coffee.',
      "I'm one stamp away from a free coffee in about six places.",
      "Fancy coffee or gas station coffee, I'm happy either way.",
      "My four o'clock coffee is a mistake I make daily.",
      'I like my coffee strong and sitting down.',
    ],
    answers: {
      morning_ritual:
        'Coffee by the window, ten minutes, no phone. Then mild panic about the time.',
      small_luxury: "Good coffee beans. I've added it up and I'd rather not discuss it.",
      good_first_date: 'Coffee at three, with nothing planned after in case it goes well.',
      show_i_care: 'I learn how you take your coffee and never ask again.',
      usual_spot:
        'At the wobbly table in my local coffee shop. I bring my own folded napkin for the leg.',
      ordinary_day_someday: 'Two cups of coffee on a back step, and nobody in a hurry to go in.',
    },
  },
  {
    weight: 6,
    sundayMorning: 'Baking in my pajamas',
    sundayEvening: 'baking something for the week',
    pleasures: ['the smell of baking', "licking the spoon when I'm baking"],
    bioSentences: [
      "I bake when I'm stressed, so my friends have mixed feelings about my wellbeing.",
      "I rarely show up anywhere without something I've been baking.",
      "Currently baking the same lemon cake over and over until it's right.",
    ],
    answers: {
      made_myself:
        "My best friend's wedding cake. Three days of baking and the slowest taxi ride of my life.",
      learning_now: 'Baking croissants. Attempt five had a visible layer.',
      friends_rely_on_me: "Birthday cakes. I'll bake any shape, though the hedgehog was a mistake.",
    },
  },
  {
    weight: 5,
    sundayMorning: 'An hour of gardening',
    sundayEvening: "gardening until it's too dark to see",
    pleasures: ['dirty hands from gardening', 'the first tomato from my garden'],
    bioSentences: [
      'My garden is one balcony and I run it like an estate.',
      "Last year's gardening produced eleven tomatoes and I remember each of them.",
      "I've reached the stage of gardening where I have enemies. They're slugs.",
    ],
    answers: {
      favorite_season: 'March, when the garden is all seed packets and nothing has gone wrong yet.',
      someday_project: 'A garden with a pear tree. They take years, which is sort of the point.',
      morning_ritual: 'Inspecting the garden to see if anything has grown since last night.',
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.socialEnergy >= 1,
    weight: 6,
    sundayMorning: 'Board games over breakfast',
    sundayEvening: 'board games around the kitchen table',
    pleasures: ['unboxing a new board game', 'winning a board game by one point'],
    bioSentences: [
      'I own too many board games and enjoy explaining the rules.',
      'I host a monthly board game night. All friendships have survived so far.',
      'Gracious loser at board games, unbearable winner.',
    ],
    answers: {
      could_teach_you: 'Any board game in five minutes, and then lose to you at it.',
      tradition_i_keep: "Board games on New Year's Eve, with a scorebook that goes back years.",
      try_together: 'A cooperative board game. Better to find out early how we handle a crisis.',
    },
  },
  {
    weight: 5,
    sundayMorning: 'Sleeping as late as the cat allows',
    sundayEvening: 'being pinned to the sofa by the cat',
    pleasures: ['a cat asleep on my legs', "being chosen by a stranger's cat"],
    bioSentences: [
      'I pay rent on behalf of a cat named Biscuit.',
      'I have two cats. One will love you and one will need time.',
      'My cat turned up on the doorstep one winter and never explained herself.',
    ],
    answers: {
      home_feels_like: 'A cat sitting on whatever I was about to use.',
      always_makes_me_laugh: 'My cat missing a jump and acting like that was the plan.',
      good_to_know:
        "If I'm late, it's because the cat fell asleep on me and there was nothing I could do.",
    },
  },
  {
    weight: 3,
    sundayMorning: 'A few hours of pottery',
    sundayEvening: "glazing this week's pottery",
    pleasures: ['eating off my own pottery', 'pottery that survives the kiln'],
    bioSentences: [
      'I do pottery on Monday nights. Everyone I love owns a heavy bowl.',
      'Six months into pottery and my mugs now hold liquid.',
    ],
    answers: {
      made_myself: 'Every plate I own. Two years of pottery and no two of them stack.',
      happily_bad_at:
        'Pottery. Everything sets out to be a vase and ends up a small dish for keys.',
    },
  },
  {
    weight: 2,
    sundayMorning: 'Knitting under a blanket',
    sundayEvening: 'a few rows of knitting',
    pleasures: ['knitting on the train', 'casting off my knitting'],
    bioSentences: [
      "I take my knitting everywhere. Stick around and you'll get a hat.",
      "I've been knitting the same sweater for two winters.",
    ],
    answers: {
      made_myself: 'A cardigan. Eight months of knitting, and one sleeve is only slightly longer.',
      show_i_care: "Knitting. If I ask your favorite color, it's getting serious.",
    },
  },
  {
    matchesTraits: ({ age, lifestyle }) => age >= 24 && lifestyle.drinking >= 2,
    weight: 5,
    sundayMorning: 'A slow drive to a wine tasting',
    sundayEvening: 'a glass of wine on the steps',
    pleasures: ['cold wine on a hot evening', 'wine out of small tumblers'],
    bioSentences: [
      'I took one wine course and now say “minerally” with a straight face.',
      'I choose wine by the label and have a surprisingly good record.',
      'Always up for splitting a bottle of wine neither of us can pronounce.',
    ],
    answers: {
      learning_now: "Wine. So far I can reliably tell you whether I'd like some more.",
      free_month: 'Work a wine harvest in Portugal, then lie down for the last week.',
    },
  },
  {
    weight: 3,
    sundayMorning: 'The crossword in bed',
    sundayEvening: 'finishing the crossword at last',
    pleasures: ['the last clue of a crossword', 'doing the crossword in pen'],
    bioSentences: [
      'I do the crossword every day and may text you about seven across.',
      'Crosswords have left me knowing a lot of three-letter birds.',
    ],
    answers: {
      tradition_i_keep: 'The Saturday crossword with my aunt, over the phone. She cheats.',
      lose_track_of_time: "There's one crossword clue left and I refuse to look it up.",
    },
  },
];
