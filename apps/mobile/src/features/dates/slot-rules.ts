import { findSlotViolation, MINUTE_MS } from '@overlap/domain';
import type { FormikErrors } from 'formik';
import type { z } from 'zod';
import { validateForm } from '../../ui/validate-form.ts';
import { DATE_ERROR_MESSAGES } from './error-messages.ts';

const DEFAULT_SLOT_HOUR = 18;

/** Where the picker starts for a new slot: the day after the last slot, or tomorrow evening. */
export function getDefaultSlot(slots: string[], currentTime: Date): Date {
  const lastSlot = slots.filter((slot) => new Date(slot) > currentTime).at(-1);
  const defaultSlot = new Date(
    lastSlot ?? new Date(currentTime).setHours(DEFAULT_SLOT_HOUR, 0, 0, 0),
  );
  // Adding 24 hours would shift the local time across a daylight saving change.
  defaultSlot.setDate(defaultSlot.getDate() + 1);
  return defaultSlot;
}

/** Puts `time`, without its seconds, at `slotIndex`, and returns the slots in chronological order. */
export function replaceSlot(slots: string[], slotIndex: number, time: Date): string[] {
  const slot = new Date(time.getTime() - (time.getTime() % MINUTE_MS)).toISOString();
  return [...slots.filter((_slot, index) => index !== slotIndex), slot].sort();
}

/** Applies `schema`, and the limits of `slots` that depend on `currentTime`. */
export function validateSlotsForm<Values extends { slots: string[] }>(
  schema: z.ZodType,
  values: Values,
  currentTime: Date,
): FormikErrors<Values> {
  const errorCode = values.slots
    .map((slot) => findSlotViolation(new Date(slot), currentTime))
    .find((code) => code !== null);
  return {
    ...validateForm(schema, values),
    ...(errorCode && { slots: DATE_ERROR_MESSAGES[errorCode] }),
  };
}
