import { z } from 'zod';

export const DATE_PLAN_STATES = [
  'proposed',
  'countered',
  'confirmed',
  'declined',
  'cancelled',
  'met',
  'not_met',
] as const;
export type DatePlanState = (typeof DATE_PLAN_STATES)[number];

const INVALID_PIN_MESSAGE = 'Drop the pin on the map again.';

export const datePlanPinSchema = z.object({
  latitude: z.number(INVALID_PIN_MESSAGE).min(-90).max(90),
  longitude: z.number(INVALID_PIN_MESSAGE).min(-180).max(180),
});
export type DatePlanPin = z.infer<typeof datePlanPinSchema>;

/** The stored plan. It holds both members' answers, so responses use `DatePlanView`. */
export interface DatePlan {
  id: string;
  matchId: string;
  /** The member who offered the current `slots`. A counter swaps it with `recipientId`. */
  proposerId: string;
  recipientId: string;
  title: string;
  place: string;
  pin: DatePlanPin | null;
  slots: Date[];
  chosenSlot: Date | null;
  state: DatePlanState;
  /** Identifies the current `slots`. Starts at 0, and each counter increments it. */
  revision: number;
  /** Answers to the meeting prompt ("Did you meet?"), by user id. */
  meetingAnswers: Record<string, boolean>;
}

export function isOpenProposal(state: DatePlanState): boolean {
  return state === 'proposed' || state === 'countered';
}

export function isParticipant(datePlan: DatePlan, userId: string): boolean {
  return userId === datePlan.proposerId || userId === datePlan.recipientId;
}
