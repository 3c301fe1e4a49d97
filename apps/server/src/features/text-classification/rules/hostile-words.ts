// Each list has single words only, because spelling correction and the model look up one token.

export const INSULT_ADJECTIVES = `
  abhorrent, abnormal, barbaric, braindead, brainless, contemptible, degenerate, demented,
  deplorable, depraved, deranged, despicable, detestable, deviant, diseased, disgraceful,
  disgusting, dumb, fugly, grotesque, hideous, idiotic, ignorant, immoral, incompetent, inferior,
  inhuman, insufferable, loathsome, moronic, nauseating, obnoxious, pathetic, perverted, pitiful,
  repellent, repugnant, repulsive, retarded, revolting, shitty, sickening, spineless, stupid,
  subhuman, ugly, uncivilized, unintelligent, unlovable, unnatural, untrustworthy, useless, vile,
  worthless, wretched`;

export const INSULT_NOUNS = `
  abomination, ass, asshat, asshole, bastard, bellend, bimbo, bitch, cockroach, cocksucker, coward,
  creep, cretin, cuck, cunt, dick, dickhead, dimwit, dipshit, disgrace, douche, douchebag, dumbass,
  dumbfuck, failure, fatass, fatso, fatty, filth, freak, fucker, fuckface, fuckwit, garbage, hag,
  halfwit, hoe, idiot, imbecile, jackass, jerk, leech, loser, lowlife, maggot, moron, motherfucker,
  paedophile, parasite, pedo, pedophile, pervert, pig, prick, pussy, rat, scum, scumbag, shit,
  shithead, skank, slag, slob, slut, swine, thot, tosser, trash, turd, twat, vermin, wanker, whore`;

/** Insulting only when said of a person. Too common in other uses to be spelling targets. */
export const MILD_INSULT_ADJECTIVES = `
  annoying, appalling, arrogant, atrocious, awful, boring, clueless, crap, crappy, creepy,
  deceitful, delusional, deluded, dense, desperate, dim, dishonest, dreadful, dull, filthy,
  foolish, foul, greedy, gross, gutless, heartless, hopeless, horrible, horrid, hypocritical,
  illiterate, inept, irritating, lame, lazy, lousy, manipulative, mindless, nasty, obese, rotten,
  rubbish, selfish, shameful, shallow, smelly, terrible, thick, trashy, unattractive, unbearable,
  uneducated`;

export const MILD_INSULT_NOUNS = `
  airhead, brat, buffoon, clown, crook, dolt, dummy, dunce, embarrassment, fool, fraud, git,
  hypocrite, ignoramus, knob, liar, lunatic, nitwit, numbskull, nutcase, nutjob, perv, psycho,
  psychopath, sicko, simpleton, sleazebag, sociopath, twit`;

export const SEXUAL_WORDS = `
  anal, anus, blowjob, blowjobs, boner, boobies, boobs, clit, cock, cocks, cum, cumming, cybersex,
  deepthroat, dicks, dildo, erection, genitals, handjob, horny, jizz, masturbate, masturbating,
  milf, orgasm, penis, porn, pubes, pussy, semen, tits, titties, vagina, wank, wanking`;

export const DEHUMANIZING_NOUNS = `
  animal, ape, baboon, barbarian, beast, blight, burden, cancer, criminal, curse, degenerate, demon,
  deviant, dirt, disease, disorder, dog, drain, groomer, infection, infestation, insect, invader,
  liar, menace, illness, mistake, monkey, monster, object, perversion, pest, plague, poison,
  predator, property, rapist, roach, savage, scourge, sewage, sickness, sin, slave, snake, stain,
  terrorist, thieve, threat, thug, tumor, virus, worm`;

export const SLURS = `
  camelfucker, faggot, femoid, goatfucker, golliwog, jigaboo, libtard, mongoloid, muzrat, nigga,
  nigger, poofter, raghead, shemale, towelhead, trannie, wetback, zipperhead`;

/** A name or a word of another language, but a slur after an English determiner. */
export const HOMOGRAPH_SLURS = `
  beaner, coon, darkie, fag, foid, gook, mong, muzzie, paki, retard, spic, wog`;

/** Also a name, a reclaimed identity, or an ordinary word in English or another language. */
export const AMBIGUOUS_SLURS = `
  ${HOMOGRAPH_SLURS}, chink, cripple, dike, dyke, gimp, homo, kike, negro, spastic, spaz`;

export const HATE_VERBS = 'abhor, despise, detest, hate, loathe, resent';

export const LETHAL_VERBS = `
  assault, behead, butcher, castrate, decapitate, disfigure, dismember, eradicate, euthanize,
  execute, exterminate, kidnap, kill, lynch, maim, massacre, molest, murder, mutilate, rape,
  slaughter, stab, sterilize, strangle, suffocate, torture`;

export const VIOLENT_PARTICIPLES = `
  aborted, annihilated, assaulted, beaten, beheaded, bombed, burned, burnt, butchered, castrated,
  culled, dead, drowned, eradicated, euthanized, executed, exterminated, gassed, hanged, hung,
  hunted, killed, lynched, massacred, murdered, punched, purged, raped, shot, slapped,
  slaughtered, stabbed, sterilized, strangled, tortured`;

/** Returns `wordList` followed by the regular plural of each word. */
export function addPlurals(wordList: string): string {
  const plurals = wordList.replace(/\w+/g, (word) => word + (/(s|ch)$/.test(word) ? 'es' : 's'));
  return `${wordList}, ${plurals}`;
}

export function splitWordLists(...wordLists: string[]): ReadonlySet<string> {
  return new Set(wordLists.join(',').match(/\w+/g));
}
