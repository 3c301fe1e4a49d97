import { createHmac } from 'node:crypto';
import { parseIdentifier, type Identifier, type IdentifierInput } from '@overlap/domain';
import type { Settings } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';

export function requireIdentifier(input: IdentifierInput): Identifier {
  const identifier = parseIdentifier(input.identifier, input.regionCode);
  if (!identifier) {
    throw new ApiError(
      400,
      'invalid_identifier',
      'identifier must be an email address, or a phone number with a "+" prefix or a regionCode',
    );
  }
  return identifier;
}

/** The hash is keyed because all phone numbers can be enumerated. */
export function hashIdentifier(settings: Settings, identifier: Identifier): Buffer {
  return createHmac('sha256', settings.identifierHashKey).update(identifier.value).digest();
}
