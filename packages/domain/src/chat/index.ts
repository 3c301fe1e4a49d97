export { MAX_MESSAGE_LENGTH, messageBodySchema } from './message-input.ts';
export { MAX_CHANGE_CURSOR_COUNT } from './synchronization-limits.ts';
