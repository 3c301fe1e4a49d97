import { IDENTIFIER_KINDS } from '@overlap/domain';
import { z } from 'zod';

export const deviceSessionSchema = z
  .object({
    id: z.uuid(),
    deviceName: z.string(),
    /** Whether this session made the request. */
    isCurrent: z.boolean(),
    createdAt: z.date(),
    /** Accurate to an hour. */
    lastUsedAt: z.date(),
  })
  .meta({ id: 'DeviceSession' });
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const identifierSchema = z.object({ kind: z.enum(IDENTIFIER_KINDS), value: z.string() });
