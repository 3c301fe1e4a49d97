import {
  MAX_HIDDEN_CONTACT_COUNT,
  type HiddenContactInput,
  type Identifier,
} from '@overlap/domain';
import { lockUserRow } from '../../database/locks.ts';
import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { hashIdentifier, requireIdentifier } from '../auth/index.ts';
import { countHiddenContacts, upsertHiddenContact } from './repository.ts';
import type { HiddenContact } from './schemas.ts';

const MASK = '•••';

/** Masks an address's domain too, since a personal domain names its owner. */
function maskIdentifier({ kind, value }: Identifier): string {
  if (kind === 'phone') {
    return MASK + value.slice(-2);
  }
  return value
    .split('@')
    .map((part) => part.charAt(0) + MASK)
    .join('@');
}

/** Never reads whether an account has the identifier, so the response cannot depend on it. */
export async function addHiddenContact(
  { transaction, userId, settings, currentTime }: RequestContext,
  input: HiddenContactInput,
): Promise<HiddenContact> {
  const identifier = requireIdentifier(input);
  // Lock first, or concurrent additions would not count each other.
  await lockUserRow(transaction, userId);
  const contact = await upsertHiddenContact(transaction, {
    userId,
    identifierHash: hashIdentifier(settings, identifier),
    kind: identifier.kind,
    hint: maskIdentifier(identifier),
    label: input.label ?? '',
    createdAt: currentTime,
  });
  // Counting after the upsert lets a retry of the last permitted addition succeed.
  if ((await countHiddenContacts(transaction, userId)) > MAX_HIDDEN_CONTACT_COUNT) {
    throw new ApiError(
      409,
      'hidden_contact_limit_reached',
      `userId ${userId} has the maximum of ${MAX_HIDDEN_CONTACT_COUNT} hidden contacts`,
    );
  }
  return contact;
}
