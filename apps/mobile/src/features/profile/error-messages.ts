import { APP_NAME, MAX_PHOTO_COUNT, MIN_AGE, MIN_PHOTO_COUNT } from '@overlap/domain';
import type { ErrorMessages } from '../../api/error-messages.ts';

export const CHAPTER_ERROR_MESSAGES: ErrorMessages = {
  under_age: `You must be ${MIN_AGE} or older to use ${APP_NAME}.`,
  implausible_birthdate: "That birthdate doesn't look right. Check the year.",
  profile_text_rejected: 'A moderator removed some of this text before. Please reword it.',
  too_few_photos: `Add at least ${MIN_PHOTO_COUNT} photos.`,
  unknown_city: "We don't know that city. Please choose it again.",
};

export const UPLOAD_ERROR_MESSAGES: ErrorMessages = {
  corrupt_image: 'That photo is damaged. Please choose another.',
  unsupported_image: "We can't read that kind of file. Please choose another photo.",
  image_too_large: 'That photo is too large. Please choose another.',
  photo_limit_reached: `You can have up to ${MAX_PHOTO_COUNT} photos. Delete one first.`,
};
