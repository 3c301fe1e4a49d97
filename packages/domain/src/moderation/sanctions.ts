import { z } from 'zod';
import { createTextSchema } from '../text/user-text.ts';

/** Each reporter with an actioned report is one strike, however many reports they filed. */
export const BAN_STRIKE_COUNT = 3;

export const MAX_APPEAL_LENGTH = 2000;

export const appealInputSchema = z.object({
  text: createTextSchema({
    maxLength: MAX_APPEAL_LENGTH,
    requiredMessage: 'Tell us why the ban should be lifted.',
    isMultiline: true,
  }),
});
