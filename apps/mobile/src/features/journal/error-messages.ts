import { MAX_JOURNAL_NOTE_COUNT } from '@overlap/domain';
import type { ErrorMessages } from '../../api/error-messages.ts';

export const SAVE_ERROR_MESSAGES: ErrorMessages = {
  offline: "Not saved yet. Your draft stays on this phone until you're back online.",
  unreachable: 'Not saved yet. Your draft stays on this phone, so you can try again.',
  journal_note_limit_reached: `Your journal is full at ${MAX_JOURNAL_NOTE_COUNT.toLocaleString()} notes. Delete one to save this.`,
};
