import { gameMoveSchema, gameSetupSchema } from '@overlap/domain';
import { z } from 'zod';
import { idSchema } from '../../http/route-types.ts';

const screenedRequestSchema = z.object({ isWarningConfirmed: z.boolean().default(false) });

export const newGameRequestSchema = screenedRequestSchema.extend({
  clientId: idSchema,
  setup: gameSetupSchema,
});
export type NewGameRequest = z.infer<typeof newGameRequestSchema>;

export const gameMoveRequestSchema = screenedRequestSchema.extend({ move: gameMoveSchema });
export type GameMoveRequest = z.infer<typeof gameMoveRequestSchema>;

export const promptUsageSchema = z.object({ useCounts: z.record(z.string(), z.int()) });
