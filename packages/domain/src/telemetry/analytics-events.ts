import { z } from 'zod';
import { ONBOARDING_CHAPTER_COUNT } from '../profile/chapters.ts';

export const analyticsEventSchema = z.discriminatedUnion('name', [
  z.object({
    name: z.literal('onboarding_chapter_done'),
    chapterNumber: z.int().min(1).max(ONBOARDING_CHAPTER_COUNT),
  }),
  z.object({ name: z.enum(['match_created', 'date_met']) }),
]);
export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>;
