import type { AnswersByPrompt } from './topic.ts';

/** Capitalized phrases that start a `simple_pleasures` answer. */
export const GENERAL_PLEASURES = [
  'Clean sheets',
  'Cold watermelon',
  'Toast with too much butter',
  'Rain on a skylight',
  'Real mail',
  'A perfectly ripe peach',
  'Socks off the radiator',
  'Waking before the alarm',
  'The front seat of the bus',
  'Long voice notes',
  'A brand-new notebook',
  'Thunder a long way off',
  'Breakfast for dinner',
  'An empty inbox',
  'The smell of cut grass',
  'A fresh haircut',
  'Light evenings',
  'The cold side of the pillow',
  'Warm bread',
  'Finding money in a jacket',
];

/** Answers that are consistent with any traits and hobbies. */
export const GENERAL_ANSWERS: AnswersByPrompt = {
  friends_rely_on_me: [
    'Airport pickups and help wording difficult messages.',
    "Flat-pack furniture. I find it calming, which I'm told is unusual.",
  ],
  quietly_proud: [
    'Keeping a friendship going by post since we were eleven.',
    'Making up with my brother. I went first.',
  ],
  changed_my_mind: [
    'Phone calls. Ten minutes of your voice beats three days of texting.',
    'Olives. I wasted so many years.',
  ],
  always_makes_me_laugh: [
    "Two people trying to get out of each other's way and both going left.",
    'Anyone laughing too hard to finish their own story.',
  ],
  surprising_fact: [
    "I'm an identical twin. You have the right one.",
    'I was once on the local news, described only as “a passerby”.',
    'I can name every country in the world but still mix up left and right.',
  ],
  advice_i_kept: [
    '“Eat something, then decide.” My grandmother, about nearly everything.',
    'Ask whether they want help or just want to be heard. It has saved me so many arguments.',
  ],
  harmless_opinion: [
    'The big ceiling light should be for emergencies only.',
    "Sandwiches taste better cut diagonally. I can't explain it, but they do.",
  ],
  as_a_child: [
    'Lent out my toys with due dates and late fees.',
    'Came home with pockets full of rocks, each one important.',
  ],
  kindness_remembered: [
    "A bus driver saw I'd been crying and waited while I pretended to look for my pass.",
    'The week I moved in, a neighbor lent me two chairs and never asked for them back.',
  ],
  show_i_care: [
    'Quietly. Your phone is charged, your umbrella is in your bag, and I know nothing about it.',
    "I show up. Moving day, waiting room, your cousin's terrible play.",
  ],
  feel_at_ease: [
    'They tell me something slightly embarrassing in the first ten minutes.',
    "I notice I've stopped rehearsing my sentences.",
  ],
  first_thing_i_notice: [
    "How they talk about people who aren't in the room.",
    'Their real laugh, the one that comes after the polite one.',
  ],
  when_we_disagree: [
    'Need twenty minutes to think, then come back with toast and a better attitude.',
    'Ask a lot of questions. Half the time it turns out we meant the same thing.',
  ],
  my_pace: [
    "A few days of messages, then let's meet. I'm better in person.",
    "Slow and steady. I'd rather be sure than swept away.",
  ],
  good_to_know: [
    'I reply in either four seconds or six hours, and neither means anything.',
    "I'll say I don't want fries. Please order the large.",
  ],
  ask_me_about: [
    'The summer I worked as a mascot. I was an otter.',
    'How I got locked inside a furniture store. It was less fun than it sounds.',
  ],
  tell_me_about: [
    'The thing you love that your friends have asked you to stop bringing up.',
    'The kitchen you grew up in and who was usually in it.',
  ],
  looking_forward_to: [
    'My oldest friend moving back to town after five years away.',
    'The first evening warm enough to eat outside.',
  ],
  making_room_for: [
    'Weekends with nothing written on them.',
    'Eight hours of sleep and, ideally, one new person.',
  ],
  good_life: [
    "Enough sleep, work I don't dread and someone who's glad I'm home.",
    'Being a regular somewhere, and never being too busy for a friend.',
  ],
  never_outgrow: ['Waving at people on boats.', 'Getting excited when it snows.'],
  tradition_to_start: [
    'Half birthdays. Half a card, half the song.',
    'One picture on the same bench every year until we need help getting up from it.',
  ],
  ordinary_day_someday:
    "A kitchen with morning sun, a short trip to work and a joke that's been going for a decade.",
  favorite_season: 'The first cold week of fall, when I get my good coat back.',
  small_luxury: "Taking a taxi home when it's raining, with no guilt at all.",
  free_month: 'Visit every friend I keep promising to visit, three nights each.',
  comfort_meal: 'Dumplings, folded badly by me and refolded by my aunt.',
  rainy_day: 'I rearrange the furniture, then put it all back by dinner.',
};
