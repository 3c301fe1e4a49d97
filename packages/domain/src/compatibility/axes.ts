import { z } from 'zod';

/** In the radar chart's order, clockwise from the top. */
export const COMPATIBILITY_AXES = [
  'values',
  'goals',
  'lifestyle',
  'proximity',
  'interests',
] as const;
export type CompatibilityAxis = (typeof COMPATIBILITY_AXES)[number];

export const COMPATIBILITY_AXIS_LABELS: Record<CompatibilityAxis, string> = {
  values: 'Values',
  goals: 'Goals',
  lifestyle: 'Lifestyle',
  proximity: 'Nearby',
  interests: 'Interests',
};

export const MAX_AXIS_SCORE = 100;

const axisScoreSchema = z.number().min(0).max(MAX_AXIS_SCORE);

export const axisScoresSchema = z.object({
  lifestyle: axisScoreSchema,
  values: axisScoreSchema,
  goals: axisScoreSchema,
  proximity: axisScoreSchema,
  interests: axisScoreSchema,
});

/** Each score is unrounded, from 0 to `MAX_AXIS_SCORE`. */
export type AxisScores = z.infer<typeof axisScoresSchema>;
