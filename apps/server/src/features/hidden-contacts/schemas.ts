import { IDENTIFIER_KINDS } from '@overlap/domain';
import { z } from 'zod';

export const hiddenContactSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(IDENTIFIER_KINDS),
    /** The masked identifier, such as "a•••@e•••" or "•••23". */
    hint: z.string(),
    label: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'HiddenContact' });
export type HiddenContact = z.infer<typeof hiddenContactSchema>;
