import { z } from 'zod';

const sanctionShape = { id: z.uuid(), reason: z.string(), createdAt: z.date() };

const banSchema = z
  .object({
    ...sanctionShape,
    /** `rejectionReason` is null while the appeal awaits a moderator. */
    appeal: z.object({ text: z.string(), rejectionReason: z.string().nullable() }).nullable(),
  })
  .meta({ id: 'Ban' });

export const activeSanctionsSchema = z
  .object({
    /** The oldest unacknowledged warning. */
    warning: z.object(sanctionShape).nullable(),
    ban: banSchema.nullable(),
  })
  .meta({ id: 'ActiveSanctions' });
export type ActiveSanctions = z.infer<typeof activeSanctionsSchema>;
