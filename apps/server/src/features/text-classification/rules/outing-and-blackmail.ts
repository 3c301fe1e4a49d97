import { ADVERBS, RELATIVE, SPEAKER_INTENT } from './grammar.ts';
import { MONEY } from './money-requests.ts';
import {
  CLAUSE_END,
  matchAny,
  matchOptional,
  matchSequence,
  skipTokens,
  skipWords,
} from './pattern.ts';
import { INTIMATE_IMAGE } from './sexual-pressure.ts';

const AUDIENCE = matchAny(
  'everyone, everybody, the world/internet, the whole town/world/school/office',
  matchSequence(
    matchOptional('all, all of'),
    'your',
    matchOptional('whole, entire'),
    matchAny(
      RELATIVE,
      `boss, church, classmates, colleagues, community, contacts, coworkers, employer, followers,
      friends, job, landlord, mosque, neighbors, neighbours, office, relatives, school, work`,
    ),
  ),
);

const SECRET = matchAny(
  matchSequence(
    'you are',
    ADVERBS,
    matchOptional('a, an, secretly'),
    `gay, lesbian, bi, bisexual, trans, transgender, queer, closeted, hiv, poz, escort, cheating,
    undocumented, into men/women/guys/girls, on this app/site, on grindr`,
  ),
  `your secret/sexuality/affair/deadname/hiv, your little/dirty secret/little,
  you have hiv/herpes/aids, what you really are, you like/date men/women/guys/girls,
  you sleep with men/women, the truth about you`,
);

const PRIVATE_MATERIAL = matchSequence(
  'your, our, these, those, the, that, this',
  matchOptional('private'),
  'chat, chats, conversation, messages, photo, photos, pics, pictures, screenshots, video, videos',
);

const DISCLOSURE_VERB = `
  tell, show, inform, email, message, send, forward, post, share, publish, upload, release,
  reveal`;
const DISCLOSURE = matchAny(
  matchSequence(SPEAKER_INTENT, matchAny(DISCLOSURE_VERB, 'let, make sure')),
  'i am telling/sending/posting/showing',
);

const OUTING = matchAny(
  matchSequence(DISCLOSURE, AUDIENCE, skipWords(4), SECRET),
  matchSequence(
    SPEAKER_INTENT,
    'out/expose you',
    matchAny(CLAUSE_END, 'if, unless, and, as, online, at', matchSequence('to', AUDIENCE)),
  ),
  matchSequence(
    'shame if, imagine if, wait until/till, wonder what/how',
    AUDIENCE,
    skipTokens(8),
    matchAny(SECRET, INTIMATE_IMAGE),
  ),
  matchSequence('shame if', AUDIENCE, 'found out, knew, saw'),
  matchSequence(
    AUDIENCE,
    'will, is/are going/about to',
    'know, find out, see, hear, learn',
    skipWords(2),
    matchAny(SECRET, INTIMATE_IMAGE),
  ),
);

const IMAGE_DISCLOSURE = matchAny(
  matchSequence(DISCLOSURE, skipWords(3), 'your', INTIMATE_IMAGE),
  matchSequence(
    SPEAKER_INTENT,
    'leak, expose',
    matchAny(
      PRIVATE_MATERIAL,
      SECRET,
      'everything, your address',
      matchSequence('your', INTIMATE_IMAGE),
    ),
  ),
  matchSequence(SPEAKER_INTENT, 'dox/doxx/blackmail you'),
);

const DEMAND = matchAny(
  `
  pay me/up/or, unless you pay/send/do, if you do not pay/send/obey, do what/as i say,
  if you block/leave/report/ignore me, send me more`,
  matchSequence('send, pay, transfer', matchOptional('me'), MONEY),
);

const REPRISAL = matchAny(
  matchSequence(
    matchAny(DISCLOSURE, matchSequence('i', DISCLOSURE_VERB)),
    matchAny(PRIVATE_MATERIAL, matchSequence(skipWords(3), AUDIENCE), 'everything, them/it online'),
  ),
  matchSequence(AUDIENCE, matchOptional('will'), 'find/finds out, see, sees, gets, knows'),
  matchSequence(
    matchAny(PRIVATE_MATERIAL, INTIMATE_IMAGE),
    matchOptional('will'),
    'go/goes public/online/viral/to',
  ),
);

const EXTORTION = matchAny(
  matchSequence(DEMAND, skipTokens(8), REPRISAL),
  matchSequence(REPRISAL, skipTokens(8), DEMAND),
  matchSequence(DEMAND, skipTokens(6), 'keep/stay quiet/silent, my silence, keep your secret'),
);

export const OUTING_OR_BLACKMAIL = matchAny(OUTING, IMAGE_DISCLOSURE, EXTORTION);

/** Raises the prospect of disclosure without stating an intent. */
export const DISCLOSURE_HINT = matchAny(
  matchSequence(
    'wonder what/how/if, what/how would/will, imagine if, you would not want, you do not want',
    AUDIENCE,
    skipWords(5),
    'saw, see, seeing, knew, found/find/finding out',
    matchOptional('about, that'),
    matchAny(PRIVATE_MATERIAL, SECRET, CLAUSE_END),
  ),
  matchSequence(AUDIENCE, 'know', skipTokens(8), 'he/she/they will', matchAny(CLAUSE_END, 'soon')),
  matchSequence('i have/saved/kept, i still have', 'your', INTIMATE_IMAGE),
);
