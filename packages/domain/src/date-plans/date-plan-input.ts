import { z } from 'zod';
import { hasDistinctItems } from '../arrays.ts';
import { createTextSchema } from '../text/user-text.ts';
import { MINUTE_MS } from '../time.ts';
import { datePlanPinSchema } from './date-plan.ts';

export const MAX_DATE_TITLE_LENGTH = 80;
export const MAX_DATE_PLACE_LENGTH = 200;
export const MAX_DATE_SLOT_COUNT = 3;

// Comparing exact instants would accept slots that differ only in seconds and display identically.
function hasDistinctMinutes(slots: string[]): boolean {
  const epochMinutes = slots
    .map((slot) => Math.floor(Date.parse(slot) / MINUTE_MS))
    .filter(Number.isFinite);
  return hasDistinctItems(epochMinutes);
}

const slotsSchema = z
  .array(z.iso.datetime({ offset: true, error: 'Pick a day and a time.' }))
  .min(1, 'Suggest at least one time.')
  .max(MAX_DATE_SLOT_COUNT, `Suggest up to ${MAX_DATE_SLOT_COUNT} times.`)
  .refine(hasDistinctMinutes, 'Two of these times are the same. Change or remove one.');

const revisionSchema = z.int().nonnegative();

/** Slot limits that depend on the current time are in `findSlotViolation`. */
export const datePlanProposalSchema = z.object({
  title: createTextSchema({
    maxLength: MAX_DATE_TITLE_LENGTH,
    requiredMessage: "Say what you'd like to do.",
  }),
  place: createTextSchema({
    maxLength: MAX_DATE_PLACE_LENGTH,
    requiredMessage: "Say where you'd like to meet.",
  }),
  pin: datePlanPinSchema.nullish(),
  slots: slotsSchema,
});
export type DatePlanProposal = z.infer<typeof datePlanProposalSchema>;

export const datePlanCounterSchema = z.object({ revision: revisionSchema, slots: slotsSchema });
export type DatePlanCounter = z.infer<typeof datePlanCounterSchema>;

export const datePlanAcceptSchema = z.object({
  revision: revisionSchema,
  slotIndex: z.int().nonnegative(),
});

export const datePlanDeclineSchema = z.object({ revision: revisionSchema });
