import {
  axisScoresSchema,
  GENDERS,
  GOALS,
  lifestyleChapterSchema,
  likeCommentTextSchema,
  PERSONAL_VALUES,
  SWIPE_KINDS,
} from '@overlap/domain';
import { z } from 'zod';
import { createPageSchema } from '../../database/pagination.ts';
import { idSchema } from '../../http/route-types.ts';
import { photoSchema } from '../photos/index.ts';
import { HIDDEN_REASONS } from './ranking/eligibility.ts';

const comparableAnswersSchema = z
  .object({
    lifestyle: lifestyleChapterSchema,
    valueRanking: z.array(z.enum(PERSONAL_VALUES)),
    topValues: z.array(z.enum(PERSONAL_VALUES)),
    goals: z.array(z.enum(GOALS)),
    interests: z.array(z.string()),
  })
  .meta({ id: 'ComparableAnswers' });
export type ComparableAnswers = z.infer<typeof comparableAnswersSchema>;

const memberProfileSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    age: z.int(),
    gender: z.enum(GENDERS),
    genderDescription: z.string(),
    /** Null unless its owner displays it. */
    orientation: z.string().nullable(),
    bio: z.string(),
    prompts: z.array(z.object({ promptId: z.string(), question: z.string(), answer: z.string() })),
    ...comparableAnswersSchema.shape,
    photos: z.array(photoSchema),
    cityName: z.string(),
    /** Rounded to 5 km. */
    distanceKm: z.int(),
    compatibility: z.object({ totalScore: z.int(), axisScores: axisScoresSchema }),
    trustScore: z.int(),
    isVerified: z.boolean(),
    hasSuperLikedViewer: z.boolean(),
  })
  .meta({ id: 'MemberProfile' });
export type MemberProfile = z.infer<typeof memberProfileSchema>;

const likeAllowanceSchema = z
  .object({
    /** Null is unlimited. */
    remainingLikeCount: z.int().nullable(),
    remainingSuperLikeCount: z.int().nullable(),
    resetsAt: z.date(),
  })
  .meta({ id: 'LikeAllowance' });
export type LikeAllowance = z.infer<typeof likeAllowanceSchema>;

export const discoveryCardsSchema = z
  .object({
    cards: z.array(memberProfileSchema),
    viewer: comparableAnswersSchema,
    /** Why other members cannot discover the viewer, or null if they can. */
    viewerHiddenReason: z.enum(HIDDEN_REASONS).nullable(),
    allowance: likeAllowanceSchema,
  })
  .meta({ id: 'DiscoveryCards' });
export type DiscoveryCards = z.infer<typeof discoveryCardsSchema>;

export const memberDetailSchema = z
  .object({
    profile: memberProfileSchema,
    viewer: comparableAnswersSchema,
    relationship: z.object({
      canSwipe: z.boolean(),
      hasLiked: z.boolean(),
      matchId: z.uuid().nullable(),
    }),
  })
  .meta({ id: 'MemberDetail' });
export type MemberDetail = z.infer<typeof memberDetailSchema>;

const likeCommentSchema = z.discriminatedUnion('subject', [
  z.object({
    subject: z.literal('prompt'),
    promptId: z.string().regex(/^\w{1,100}$/),
    text: likeCommentTextSchema,
  }),
  z.object({ subject: z.literal('photo'), photoId: idSchema, text: likeCommentTextSchema }),
]);
export type LikeComment = z.infer<typeof likeCommentSchema>;

export const swipeInputSchema = z
  .object({
    kind: z.enum(SWIPE_KINDS),
    comment: likeCommentSchema.optional(),
    isWarningConfirmed: z.boolean().default(false),
  })
  .refine(({ kind, comment }) => kind !== 'pass' || !comment, 'kind pass takes no comment');
export type SwipeInput = z.infer<typeof swipeInputSchema>;

export const swipeResultSchema = z
  .object({ matchId: z.uuid().nullable(), allowance: likeAllowanceSchema })
  .meta({ id: 'SwipeResult' });
export type SwipeResult = z.infer<typeof swipeResultSchema>;

const receivedLikeSchema = z
  .object({
    profile: memberProfileSchema,
    /** A flagged comment is withheld until the two match. */
    comment: z.object({ text: z.string(), quotedText: z.string() }).nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'ReceivedLike' });

/** `items` is empty while `isLocked`, which is without premium. */
export const receivedLikesSchema = createPageSchema(receivedLikeSchema)
  .extend({ likeCount: z.int(), isLocked: z.boolean() })
  .meta({ id: 'ReceivedLikes' });
export type ReceivedLikes = z.infer<typeof receivedLikesSchema>;
