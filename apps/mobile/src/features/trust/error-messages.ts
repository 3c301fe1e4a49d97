import type { ErrorMessages } from '../../api/error-messages.ts';

const UNREADABLE_SELFIE_MESSAGE = "We couldn't read that selfie. Please retake it.";

export const VERIFICATION_ERROR_MESSAGES: ErrorMessages = {
  pose_expired: 'That pose has expired. Open the camera again for a new one.',
  pose_limit_reached: "That's all the tries for today. Please come back tomorrow.",
  verification_exists: "You've already sent a selfie.",
  verification_requires_photo: 'Add a photo to your profile first, so we have one to compare.',
  corrupt_image: UNREADABLE_SELFIE_MESSAGE,
  unsupported_image: UNREADABLE_SELFIE_MESSAGE,
};
