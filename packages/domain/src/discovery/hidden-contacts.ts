import type { z } from 'zod';
import { identifierInputSchema } from '../auth/identifier.ts';
import { createTextSchema } from '../text/user-text.ts';

export const MAX_HIDDEN_CONTACT_COUNT = 1000;
const MAX_LABEL_LENGTH = 50;

export const hiddenContactInputSchema = identifierInputSchema.extend({
  /** Tells the entries apart, since the identifier itself is not stored. */
  label: createTextSchema({ maxLength: MAX_LABEL_LENGTH }).optional(),
});
export type HiddenContactInput = z.infer<typeof hiddenContactInputSchema>;
