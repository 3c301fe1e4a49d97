import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

const MAX_IDENTIFIER_LENGTH = 254;
const emailSchema = z.email();

export const IDENTIFIER_KINDS = ['email', 'phone'] as const;
export type IdentifierKind = (typeof IDENTIFIER_KINDS)[number];

export interface Identifier {
  kind: IdentifierKind;
  /** A lowercase email address, or a phone number in E.164 format. */
  value: string;
}

/**
 * Normalizes a typed or pasted email address or phone number. `regionCode` (ISO 3166-1 alpha-2)
 * applies to a number without an international prefix. Returns undefined if `text` is neither.
 */
export function parseIdentifier(text: string, regionCode?: string): Identifier | undefined {
  // Contacts apps wrap a copied number in invisible directional marks (Cf).
  const visibleText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (visibleText.length > MAX_IDENTIFIER_LENGTH) {
    return undefined;
  }
  if (visibleText.includes('@')) {
    const { data: address } = emailSchema.safeParse(visibleText.toLowerCase());
    return address ? { kind: 'email', value: address } : undefined;
  }
  const region = regionCode?.toUpperCase() ?? '';
  const phoneNumber = parsePhoneNumberFromString(visibleText, {
    defaultCountry: isSupportedCountry(region) ? region : undefined,
    extract: false,
  });
  return phoneNumber?.isPossible() ? { kind: 'phone', value: phoneNumber.number } : undefined;
}

/** An identifier as typed, for `parseIdentifier`. */
export const identifierInputSchema = z.object({
  identifier: z.string().max(2 * MAX_IDENTIFIER_LENGTH),
  regionCode: z.string().max(3).optional(),
});
export type IdentifierInput = z.infer<typeof identifierInputSchema>;
