export const MIN_AGE = 18;
/** The largest `maxAge` preference. It also admits every older member. */
export const MAX_AGE_PREFERENCE = 80;
export const MIN_DISTANCE_PREFERENCE_KM = 5;
export const MAX_DISTANCE_PREFERENCE_KM = 300;
export const MIN_PHOTO_COUNT = 2;
export const MAX_PHOTO_COUNT = 6;
export const PHOTO_LONG_EDGE_PX = 1080;
export const MAX_NAME_LENGTH = 40;
export const MAX_SELF_DESCRIPTION_LENGTH = 40;
export const MAX_BIO_LENGTH = 500;
export const PROMPT_ANSWER_COUNT = 3;
export const MAX_PROMPT_ANSWER_LENGTH = 200;
