export type DatePlanErrorCode =
  | 'date_plan_not_participant'
  | 'date_plan_not_recipient'
  | 'date_plan_not_proposer'
  | 'date_plan_not_open'
  | 'date_plan_not_upcoming'
  | 'date_plan_revision_mismatch'
  | 'date_slot_not_found'
  | 'date_slot_in_past'
  | 'date_slot_too_far_ahead'
  | 'meeting_prompt_not_open'
  | 'meeting_prompt_already_answered';
