import { messageBodySchema } from '@overlap/domain';
import { z } from 'zod';
import { idSchema } from '../../http/route-types.ts';

export const sequenceSchema = z.int32().min(0);

export const messageInputSchema = z.object({
  clientId: idSchema,
  body: messageBodySchema,
  isWarningConfirmed: z.boolean().optional(),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

/** The fields of a message of any kind. */
export const baseMessageSchema = z.object({
  id: z.uuid(),
  matchId: z.uuid(),
  senderId: z.uuid(),
  clientId: z.uuid(),
  sequence: z.int(),
  createdAt: z.date(),
});

export const textMessageSchema = baseMessageSchema
  .extend({ kind: z.literal('text'), body: z.string(), quotedText: z.string().nullable() })
  .meta({ id: 'TextMessage' });
export type TextMessage = z.infer<typeof textMessageSchema>;
