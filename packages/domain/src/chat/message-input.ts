import { createTextSchema } from '../text/user-text.ts';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageBodySchema = createTextSchema({
  maxLength: MAX_MESSAGE_LENGTH,
  requiredMessage: 'Write a message first.',
  isMultiline: true,
});
