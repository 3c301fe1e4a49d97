import { normalizeText, type JournalNoteInput } from '@overlap/domain';

const MAX_EXCERPT_LENGTH = 40;

/** Names a note by its title, or by the start of its body. */
export function getNoteLabel({ title, body }: JournalNoteInput): string {
  const codePoints = Array.from(normalizeText(body, false));
  const ellipsis = codePoints.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return title.trim() || codePoints.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}
