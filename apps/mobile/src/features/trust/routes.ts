import type { VerificationPose } from '@overlap/domain';

export type TrustRoutes = {
  Trust: undefined;
  Verification: undefined;
  Selfie: { verificationId: string; pose: VerificationPose };
};
