import { z } from 'zod';

export const blockSchema = z
  .object({
    userId: z.uuid(),
    /** The name that the blocker supplied, never the member's current one. It can be empty. */
    name: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'Block' });
export type Block = z.infer<typeof blockSchema>;

/** Identical for an unmatch, a block, a ban and a deletion, by either member. */
export const formerMatchSchema = z
  .object({
    id: z.uuid(),
    partnerId: z.uuid(),
    /** The name when the match ended. */
    partnerName: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'FormerMatch' });
export type FormerMatch = z.infer<typeof formerMatchSchema>;
