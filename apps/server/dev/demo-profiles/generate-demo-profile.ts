import { extractInterests, MAX_INTEREST_COUNT, MIN_AGE, type Gender } from '@overlap/domain';
import { getNameGroup } from './content/name-groups.ts';
import {
  generateAge,
  generateBirthdate,
  generateGender,
  generateIdentity,
  type Identity,
} from './identity.ts';
import { generateProfileText, type ProfileText } from './profile-text.ts';
import { SeededRandom } from './seeded-random.ts';
import { generateTraits, type Traits } from './traits.ts';

export interface DemoProfile extends Identity, ProfileText, Omit<Traits, 'age'> {
  name: string;
  /** Formatted as YYYY-MM-DD. */
  birthdate: string;
  interests: string[];
  minAge: number;
  maxAge: number;
  maxDistanceKm: number;
}

interface DemoProfileOptions {
  /** The date on which the member is `age` years old, formatted as YYYY-MM-DD. */
  currentDate: string;
  gender?: Gender;
  age?: number;
}

const MAX_DISTANCES_KM = [25, 40, 50, 60, 80, 100];

/** The range contains `age` and widens with it. */
function generateAgeRange(random: SeededRandom, age: number): { minAge: number; maxAge: number } {
  const baseMargin = Math.round(age / 6);
  return {
    minAge: Math.max(MIN_AGE, age - baseMargin - random.generateInteger(0, 3)),
    maxAge: age + baseMargin + random.generateInteger(1, 7),
  };
}

/** Equal arguments return equal profiles. `seed` is a 32-bit integer. */
export function generateDemoProfile(seed: number, options: DemoProfileOptions): DemoProfile {
  const random = new SeededRandom(seed);
  const gender = options.gender ?? generateGender(random);
  const age = options.age ?? generateAge(random);
  const traits = generateTraits(random, age);
  const { bio, prompts } = generateProfileText(random, traits);
  const fullText = [bio, ...prompts.map(({ answer }) => answer)].join('\n');
  return {
    name: random.pickItem(getNameGroup(seed).names[gender]),
    birthdate: generateBirthdate(random, age, options.currentDate),
    ...generateIdentity(random, gender),
    bio,
    prompts,
    interests: extractInterests(fullText).slice(0, MAX_INTEREST_COUNT),
    lifestyle: traits.lifestyle,
    valueRanking: traits.valueRanking,
    topValues: traits.topValues,
    goals: traits.goals,
    ...generateAgeRange(random, age),
    maxDistanceKm: random.pickItem(MAX_DISTANCES_KM),
  };
}
