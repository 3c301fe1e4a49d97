import { DAY_MS, MINUTE_MS } from '../time.ts';

export const BOOST_DURATION_MS = 30 * MINUTE_MS;
/** From the start of one boost to the earliest start of the next. */
export const BOOST_INTERVAL_MS = 7 * DAY_MS;
