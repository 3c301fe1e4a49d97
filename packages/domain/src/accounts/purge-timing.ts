/** A deleted account's data is kept this long, so that other members can still report it. */
export const PURGE_DELAY_DAY_COUNT = 14;
/** An open report delays the purge, but never past this many days after the deletion request. */
export const MAX_PURGE_DELAY_DAY_COUNT = 30;
