import { datePlanViewSchema, gameViewSchema, MAX_CHANGE_CURSOR_COUNT } from '@overlap/domain';
import { z } from 'zod';
import { pageSizeSchema } from '../../database/pagination.ts';
import { idSchema } from '../../http/route-types.ts';
import { baseMessageSchema, sequenceSchema, textMessageSchema } from '../chat/index.ts';
import { memberSummarySchema } from '../profiles/index.ts';

export const messageViewSchema = z
  .discriminatedUnion('kind', [
    textMessageSchema,
    baseMessageSchema.extend({ kind: z.literal('game'), game: gameViewSchema }),
    baseMessageSchema.extend({ kind: z.literal('date'), datePlan: datePlanViewSchema }),
  ])
  .meta({ id: 'Message' });
export type MessageView = z.infer<typeof messageViewSchema>;

export const matchSummarySchema = z
  .object({
    id: z.uuid(),
    partner: memberSummarySchema,
    totalScore: z.int(),
    createdAt: z.date(),
    lastActivityAt: z.date(),
    /** The message that changed last, which can be an older card. */
    lastMessage: messageViewSchema.nullable(),
    unreadCount: z.int(),
    lastSequence: z.int(),
    partnerReadSequence: z.int(),
  })
  .meta({ id: 'MatchSummary' });
export type MatchSummary = z.infer<typeof matchSummarySchema>;

export const historyQuerySchema = z.object({
  /** The `sequence` of the oldest loaded message. Times can tie, so they cannot order a chat. */
  cursor: z.coerce.number().pipe(sequenceSchema).optional(),
  limit: pageSizeSchema,
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const changeCursorSchema = z.object({
  matchId: idSchema,
  /** The `lastSequence` of the previous response, or null if the app has stored nothing. */
  sequence: sequenceSchema.nullable(),
});
export type ChangeCursor = z.infer<typeof changeCursorSchema>;

export const changesRequestSchema = z.object({
  cursors: z.array(changeCursorSchema).max(MAX_CHANGE_CURSOR_COUNT),
});

const baseChangeSchema = z.object({
  match: matchSummarySchema,
  messages: z.array(messageViewSchema),
});

const matchChangeSchema = z
  .discriminatedUnion('type', [
    /** Holds every message that was added or changed after the cursor. */
    baseChangeSchema.extend({ type: z.literal('delta') }),
    /** Holds the latest messages, which replace the stored ones. */
    baseChangeSchema.extend({ type: z.literal('snapshot'), hasOlderMessages: z.boolean() }),
  ])
  .meta({ id: 'MatchChange' });
export type MatchChange = z.infer<typeof matchChangeSchema>;

export const changesSchema = z.object({
  /** An unchanged match has no entry. */
  changes: z.array(matchChangeSchema),
  /** Every requested id that is not an active match of the member, whatever the reason. */
  endedMatchIds: z.array(z.uuid()),
  unreadCount: z.int(),
});
export type Changes = z.infer<typeof changesSchema>;
