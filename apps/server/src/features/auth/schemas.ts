import {
  createTextSchema,
  IDENTIFIER_KINDS,
  identifierInputSchema,
  signInCodeSchema,
} from '@overlap/domain';
import { z } from 'zod';

const MAX_DEVICE_NAME_LENGTH = 200;

export const codeInputSchema = identifierInputSchema.extend({ code: signInCodeSchema });

export const signInInputSchema = codeInputSchema.extend({
  deviceName: createTextSchema({ maxLength: MAX_DEVICE_NAME_LENGTH }).optional(),
});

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
