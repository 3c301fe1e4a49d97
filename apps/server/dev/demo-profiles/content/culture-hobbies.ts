import type { Hobby } from './topic.ts';

export const CULTURE_HOBBIES: Hobby[] = [
  {
    weight: 24,
    sundayMorning: 'Reading in bed until ten',
    sundayEvening: 'reading until the light goes',
    pleasures: [
      'reading in the bath',
      "a stranger's notes in secondhand books",
      'reading past my bedtime',
    ],
    bioSentences: [
      'Always reading three books at once and finishing about one.',
      "I miss my stop at least once a month because I'm reading.",
      'I buy books faster than any person could get through them.',
      'My book club has met for years and discussed maybe five books.',
      "I'll lend you books and then try very hard not to ask how far you've got.",
      'Finally reading everything I pretended to finish in school.',
      "If I'm early, and I will be, I'm the one reading in the corner.",
      'Last time I moved, eleven of the nineteen boxes were books.',
      'Evenings are for reading, mostly about murders in pleasant villages.',
      'I choose coats by whether the pockets fit books.',
      'I like long books with a list of characters at the front.',
      'Got back into reading last year and have been underslept since.',
      'I pack four books for a weekend away, just in case.',
      'If you invite me over, I will look at your books.',
      'I love reading and yes, I check the last page first.',
      'Usually reading something about shipwrecks or octopuses.',
    ],
    answers: {
      story_i_return_to: [
        'The Remains of the Day. I keep reading it in the hope that this time he says something.',
        "A Wizard of Earthsea. I've been reading it every few years since I was twelve, and it keeps changing.",
      ],
      as_a_child: 'Got caught reading under the desk and asked to finish the chapter.',
      harmless_opinion: 'Books should look like someone has lived in them. Fold the corner.',
      rainy_day: "I'm reading by the window and quietly hoping it keeps going.",
      changed_my_mind: "Finishing books I don't like. They get fifty pages now.",
      home_feels_like: 'Books on every flat surface and one really good lamp.',
    },
  },
  {
    weight: 23,
    sundayMorning: 'Breakfast over a pile of travel guides',
    sundayEvening: "making travel plans I can't afford yet",
    pleasures: [
      'traveling by night train',
      'foreign supermarkets when I travel',
      'my own bed after traveling',
    ],
    bioSentences: [
      'I travel by train whenever I can, even when it makes no sense.',
      'When I travel, my first stop is always the supermarket.',
      'I travel with one small bag and am a bit smug about it.',
      'My kind of travel is one town, one week, the same breakfast place every day.',
      'Most of my spare money goes on travel, and I still send postcards.',
      'I make detailed travel spreadsheets and abandon them by day two.',
      'I like traveling in the off season, when half of everything is shut.',
      'I love to travel and can apologize in seven languages.',
      'I save all year to travel for three weeks.',
      'I like to travel anywhere that involves a ferry.',
      'Started traveling alone when a friend canceled, and got a taste for it.',
      'I travel mainly to eat breakfast in other places.',
      'I love traveling, and I get to the airport three hours early.',
      'My travel list gets longer every time I cross something off.',
      'I travel when I can and come home with strange toothpaste.',
    ],
    answers: {
      long_way_round:
        'Traveling from Lisbon to Istanbul by train, getting off wherever the station looks nice.',
      free_month: 'Travel the length of Japan on local trains and eat at every station.',
      kindness_remembered:
        'I was traveling alone and missed the last bus. A family drove me an hour out of their way, then fed me.',
      ask_me_about: 'The time I took the wrong ferry while traveling and stayed for nine days.',
      friends_rely_on_me: "Travel plans. Tell me your dates and you'll have a document by morning.",
      try_together:
        'Travel by departure board: turn up at the station and take the third train listed.',
    },
  },
  {
    weight: 16,
    sundayMorning: "A slow start after last night's concert",
    sundayEvening: 'live music in a small room',
    pleasures: [
      'the hush before a concert',
      'stumbling on live music',
      'old concert tickets in a coat pocket',
    ],
    bioSentences: [
      "I'll see almost any live music if the room is small enough.",
      'I love live music and turn up for the opening act on principle.',
      'My calendar is mostly live music I booked months ago and forgot about.',
      'Big on live music, these days with earplugs and a spot near the back.',
      "I go to see live music alone quite happily, but it'd be nice to have someone to nudge.",
      'Live music is the one thing I never regret spending money on.',
      'I love live music and have a drawer of T-shirts to prove it.',
      "If I hear live music through a doorway, we're going in.",
      'I lose my voice at a concert about once a month.',
      'I love live music and am happy to be the one who gets the tickets.',
    ],
    answers: {
      good_first_date:
        "Live music by someone neither of us has heard of. If it's bad, we have a story.",
      on_repeat: [
        "Nina Simone's 1976 Montreux concert. I know the pauses by heart.",
        'One song by the opening act at a concert last month. I may be most of their listeners.',
      ],
      looking_forward_to:
        "A concert I've waited six years for. I bought two tickets, optimistically.",
      usual_spot: 'At a concert, next to the sound desk, where it sounds best.',
    },
  },
  {
    weight: 13,
    sundayMorning: 'A morning movie with the whole row to myself',
    sundayEvening: 'an old movie I know by heart',
    pleasures: ['the trailers before a movie', 'going to the movies on a weekday'],
    bioSentences: [
      'I go to the movies most weeks and always stay for the credits.',
      "I cry at movies, including some that weren't trying.",
      'My favorite part of any movie is arguing about it on the way home.',
      'Equally devoted to very good movies and very bad ones.',
      'I keep a list of movies people recommend, and I really do watch them.',
      'I love movies, especially ones where a team plans a heist.',
      'Monday is my night at the movies: row F, popcorn gone by the trailers.',
      "I've seen my favorite movie nineteen times and would go again tonight.",
    ],
    answers: {
      story_i_return_to:
        'My Neighbor Totoro. A movie where almost nothing happens, and I feel better every time.',
      talk_for_hours: 'Why Paddington 2 is a perfect movie. I have evidence.',
      harmless_opinion: 'Movies should be ninety minutes long or come with an intermission.',
      rainy_day: 'Two movies back to back. You pick one, I pick one, no vetoes.',
    },
  },
  {
    weight: 5,
    sundayMorning: 'A museum right as it opens',
    sundayEvening: 'the last quiet hour at a museum',
    pleasures: ['a museum bench to myself', 'museum gift shops'],
    bioSentences: [
      "I'm the person in the museum who looks at every label.",
      'I have a weakness for tiny museums about one thing. Best so far: pencils.',
      'I spend lunch breaks in the museum, one room at a time.',
    ],
    answers: {
      good_first_date: 'A museum. We each choose one thing to take home and have to defend it.',
      place_to_show_you:
        'The top floor of my favorite museum. Nobody goes up there, and it has the best window in town.',
      always_makes_me_laugh: 'Medieval lions in museums. Nobody involved had ever seen a lion.',
    },
  },
  {
    weight: 5,
    sundayMorning: 'Taking photos while the streets are empty',
    sundayEvening: 'taking photos in the last of the light',
    pleasures: ['taking photos of old shop signs', 'good light for photography'],
    bioSentences: [
      "I'm into photography, mainly doors, shadows and unsuspecting friends.",
      "Inherited my grandfather's camera and with it an expensive photography habit.",
      "I fall behind on every outing because I'm taking photos of a wall.",
    ],
    answers: {
      learning_now:
        'Photography with no auto mode. About three per roll come out, and I love those three.',
      friends_rely_on_me:
        'A picture they actually like of themselves. All that photography had to be good for something.',
      lose_track_of_time: "I'm out taking photos and the light keeps getting better.",
    },
  },
  {
    weight: 3,
    sundayMorning: 'Guitar on the back step',
    sundayEvening: 'playing guitar for nobody',
    pleasures: ['new guitar strings', 'a guitar that stayed in tune'],
    bioSentences: [
      'I know the first half of about sixty songs on guitar.',
      'I play guitar quietly, out of respect for the neighbors and the songs.',
    ],
    answers: {
      learning_now:
        'Blackbird on guitar. My neighbors are learning it too, whether they like it or not.',
      after_long_day: "Pick up the guitar before I've even taken my coat off.",
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.socialEnergy >= 1,
    weight: 3,
    sundayMorning: 'Singing along to the radio',
    sundayEvening: 'choir practice',
    pleasures: ['singing in a stairwell', 'singing in the car'],
    bioSentences: [
      "On Wednesdays I'm singing in a choir that doesn't hold auditions, thankfully.",
      "I'm usually singing without realizing it.",
    ],
    answers: {
      surprising_fact: "I once did the singing at a stranger's wedding on ten minutes' notice.",
      looking_forward_to: "My choir's next performance. I have a solo that lasts four words.",
    },
  },
  {
    matchesTraits: ({ lifestyle }) => lifestyle.socialEnergy >= 2,
    weight: 3,
    sundayMorning: 'Brunch with my trivia team',
    sundayEvening: 'coming fourth at trivia',
    pleasures: ['knowing one obscure trivia answer', 'a good trivia team name'],
    bioSentences: [
      'My trivia team keeps me around for flags and rivers.',
      'Trivia night brings out a side of me that surprises people.',
    ],
    answers: {
      quietly_proud: 'Winning a trivia tiebreak by knowing how long the Nile is.',
      usual_spot: 'At trivia on a Monday, whispering the wrong answer with total confidence.',
    },
  },
];
