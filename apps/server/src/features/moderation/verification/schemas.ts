import { VERIFICATION_POSES } from '@overlap/domain';
import { z } from 'zod';

export const poseSchema = z.enum(VERIFICATION_POSES);

export const poseChallengeSchema = z
  .object({ id: z.uuid(), pose: poseSchema, expiresAt: z.date() })
  .meta({ id: 'PoseChallenge' });
export type PoseChallenge = z.infer<typeof poseChallengeSchema>;

export const verificationStatusSchema = z
  .object({
    state: z.enum(['unverified', 'pending', 'approved', 'rejected', 'lapsed']),
    rejectionReason: z.string().nullable(),
  })
  .meta({ id: 'VerificationStatus' });
export type VerificationStatus = z.infer<typeof verificationStatusSchema>;
