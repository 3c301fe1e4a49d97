const EARLY_CAREER_SENTENCES = [
  'Nursing student, permanently carrying flashcards.',
  'Studying civil engineering, so I will point at bridges.',
  'Apprentice electrician, only mildly shocked so far.',
  "Psychology student. No, I'm not analyzing you.",
  'Waiting tables while I work out the rest.',
  'In my first proper job and still excited about the lanyard.',
  'Studying to be a teacher and practicing the look.',
  'Geology student with a windowsill full of rocks.',
  'I work in a hardware store and take classes at night.',
  'Trainee hairdresser. My roommates have been very brave.',
  'Halfway through an economics degree and still bad with money.',
  'Lifeguard in summer, student the rest of the year.',
];

const CAREER_SENTENCES = [
  'Pediatric nurse with a sticker for every occasion.',
  'I teach eight-year-olds, so very little surprises me.',
  "Software engineer and my family's printer department.",
  "Librarian, louder than you'd expect.",
  'I drive a city bus and yes, we do wave at each other.',
  "Accountant. It's fine, we can talk about something else.",
  "Electrician, so I'm looking at the ceiling wherever we go.",
  "I'm a midwife and I still tear up about once a week.",
  'I plan bus routes for a living. Sorry about the 14.',
  'Graphic designer with feelings about the menu font.',
  'Social worker by day, early sleeper by night.',
  'I work in a lab, moving tiny amounts of liquid very carefully.',
  'Paramedic. Calm in a crisis, useless at choosing a sandwich.',
  'I translate instruction manuals. Someone has to.',
  'Dental hygienist, used to carrying the conversation.',
  'High school chemistry teacher, both eyebrows intact.',
  'Mail carrier with strong views on gates.',
  'I inspect bridges. The ones near here are fine.',
  'Speech therapist, professionally patient.',
  'Plumber. People are always glad to see me.',
  'Data analyst, which means I make one chart and defend it for a week.',
  'I work for a food bank, mainly persuading vans to be in the right place.',
  'I repair elevators and have heard the joke.',
  'Florist, up before the birds and usually a bit damp.',
  "I work in HR and I'm very good at keeping secrets.",
  "Sound technician. If you didn't notice me, it went well.",
  'I install solar panels and know this town mostly by its roofs.',
  "I cut hair, so I know everybody's business.",
  'Air traffic controller, surprisingly relaxed.',
  'I find leaks for the water company.',
  'Project manager who promises not to manage you.',
  'Radiographer. I mostly ask people to hold still.',
  'I write the small print on insurance policies. Nobody has ever quoted me.',
  "I work at my family's print shop, third generation.",
  'Occupational therapist, full of tips about jars.',
  "Court interpreter, so it's nice to speak for myself for once.",
  'I do payroll, which makes me popular once a month.',
  "Mechanic. Go on, do the noise it's making.",
  "Weather forecaster. I know, and I'm sorry.",
  'I test apps for a living and break most things I touch.',
  'I work in shipping and can tell you why your sofa is late.',
  'Preschool teacher, usually wearing some glitter.',
  'Train conductor with an excellent announcement voice.',
  "I research soil. It's more interesting than it sounds, briefly.",
  'Moved here for a six-month contract and forgot to leave.',
  'Grew up on a farm and still wake up like it.',
  'Born here, left for a while, came back on purpose.',
  'Years in this town and still taking the wrong exit.',
  'My job is hard to explain and easy to leave at the office.',
  'Raised in three countries, with an accent from none of them.',
  "I work from home, so I'm thrilled to be wearing shoes.",
  "I raise money for a children's hospital.",
  'Tailor. Your sleeves are probably a little long.',
  'Firefighter. I will check your smoke alarm.',
];

const MID_CAREER_SENTENCES = [
  "Architect, mostly of other people's kitchen extensions.",
  'Physical therapist. I saw you sit up just now.',
  'Pharmacist, fluent in bad handwriting.',
  'I manage a small hotel and have seen everything.',
  'Lawyer for tenants, off duty after six.',
  "I edit the local paper, or what's left of it.",
  'Optometrist. Better like this, or like this?',
  'Family doctor, ten minutes behind since I qualified.',
  'Left a job in banking to retrain as a teacher. Poorer, happier.',
  'Audiologist and, fittingly, a good listener.',
];

const LATE_CAREER_SENTENCES = [
  'Recently retired from teaching and still waking at six.',
  'Thirty years a nurse, now down to two days a week.',
  'Sold my shop last spring and am discovering weekdays.',
  "Semi-retired engineer, fixing things that weren't broken.",
  'My two children are grown and think this is a wonderful idea.',
  'Former head teacher, much less frightening now.',
  'On my second career and enjoying it more than the first.',
];

/** Returns the opening sentences of a bio that are plausible at `age`. */
export function getOccupationSentences(age: number): string[] {
  if (age < 24) {
    return EARLY_CAREER_SENTENCES;
  }
  if (age < 29) {
    return CAREER_SENTENCES;
  }
  return age < 60 ? [...CAREER_SENTENCES, ...MID_CAREER_SENTENCES] : LATE_CAREER_SENTENCES;
}
