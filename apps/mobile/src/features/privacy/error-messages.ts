import { MAX_HIDDEN_CONTACT_COUNT } from '@overlap/domain';
import type { ErrorMessages } from '../../api/error-messages.ts';
import { CODE_ERROR_MESSAGES } from '../auth/error-messages.ts';

export const HIDDEN_CONTACT_ERROR_MESSAGES: ErrorMessages = {
  hidden_contact_limit_reached: `Your list is full at ${MAX_HIDDEN_CONTACT_COUNT}. Remove someone, or turn on incognito.`,
};

export const IDENTIFIER_ERROR_MESSAGES: ErrorMessages = {
  ...CODE_ERROR_MESSAGES,
  identifier_unavailable: 'That belongs to another account. Go back and use a different one.',
};
