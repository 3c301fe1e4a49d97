import type { Options } from '@dicebear/open-peeps';
import type { Gender } from '@overlap/domain';
import type { SeededRandom } from '../seeded-random.ts';

type Hairstyles = NonNullable<Options['head']>;
type FacialHairStyles = NonNullable<Options['facialHair']>;

/** Open Peeps applies `headContrastColor` to the `colored` and `gray` styles; the rest are black. */
type HairType = 'straight' | 'coiled' | 'colored' | 'gray';

/** Indexed by skin tone level. */
const SKIN_COLORS = [
  'ffe0c7',
  'f8d0ae',
  'edb98a',
  'dfa574',
  'd08b5b',
  'b47548',
  '96603c',
  '7a4e35',
];
const HAIR_COLORS = ['e3c07b', 'c99a5b', 'b5562b', '8f5a34', '6f4429'];
const GRAY_HAIR_COLORS = ['e4e0dc', 'c4c1be', 'a19e9c'];

const HAIRSTYLES: Record<Gender, Record<HairType, Hairstyles>> = {
  woman: {
    straight: [
      'long',
      'longBangs',
      'longCurly',
      'bangs2',
      'medium1',
      'medium2',
      'medium3',
      'mediumBangs',
      'mediumBangs3',
      'mediumStraight',
    ],
    coiled: ['longCurly', 'bantuKnots', 'buns', 'cornrows2', 'dreads1', 'long', 'afro'],
    colored: ['bangs', 'mediumBangs2', 'grayBun'],
    gray: ['bangs', 'grayBun', 'grayMedium'],
  },
  man: {
    straight: ['short1', 'short2', 'short3', 'short5', 'pomp', 'shaved2', 'hatBeanie'],
    coiled: ['afro', 'dreads2', 'flatTop', 'twists', 'twists2', 'short1', 'shaved2', 'noHair1'],
    colored: ['short4', 'grayShort'],
    gray: ['grayShort', 'short4', 'noHair1'],
  },
  non_binary: {
    straight: ['shaved1', 'shaved3', 'short3', 'short5', 'medium1', 'mediumBangs3', 'hatBeanie'],
    coiled: ['afro', 'dreads1', 'dreads2', 'twists', 'cornrows2'],
    colored: ['short4', 'mediumBangs2', 'bangs'],
    gray: ['short4', 'grayMedium'],
  },
};

const BLACK_FACIAL_HAIR: FacialHairStyles = ['chin', 'full', 'full2', 'goatee1'];
const COLORED_FACIAL_HAIR: FacialHairStyles = ['full4'];

function pickHairType(random: SeededRandom, skinToneLevel: number, age: number): HairType {
  if (age >= random.generateInteger(47, 58)) {
    return 'gray';
  }
  if (skinToneLevel <= 1 && random.generateBoolean(0.55)) {
    return 'colored';
  }
  return skinToneLevel >= random.generateInteger(5, 6) ? 'coiled' : 'straight';
}

/** Returns the options that are constant across one person's photos. */
export function generateAppearance(
  random: SeededRandom,
  skinToneLevel: number,
  gender: Gender,
  age: number,
): Options {
  const hairType = pickHairType(random, skinToneLevel, age);
  const hasBlackHair = hairType === 'straight' || hairType === 'coiled';
  const hasFacialHair = gender === 'man' && age >= 23 && random.generateBoolean(0.45);
  const hasGlasses = random.generateBoolean(age >= 45 ? 0.55 : 0.22);
  return {
    skinColor: SKIN_COLORS.slice(skinToneLevel, skinToneLevel + 1),
    head: [random.pickItem(HAIRSTYLES[gender][hairType])],
    headContrastColor: [random.pickItem(hairType === 'gray' ? GRAY_HAIR_COLORS : HAIR_COLORS)],
    facialHair: [random.pickItem(hasBlackHair ? BLACK_FACIAL_HAIR : COLORED_FACIAL_HAIR)],
    facialHairProbability: hasFacialHair ? 100 : 0,
    accessories: [random.pickItem(['glasses', 'glasses2', 'glasses3', 'glasses5'] as const)],
    accessoriesProbability: hasGlasses ? 100 : 0,
    maskProbability: 0,
  };
}
