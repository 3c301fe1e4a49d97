import { z } from 'zod';
import { MINUTE_MS } from '../time.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;

export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/[\s\p{Cf}\p{Pd}]/gu, ''))
  .refine(
    (code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code),
    `Enter the ${SIGN_IN_CODE_LENGTH}-digit code.`,
  );
