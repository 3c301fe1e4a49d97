/** The most matches in one changes request. */
export const MAX_CHANGE_CURSOR_COUNT = 25;
