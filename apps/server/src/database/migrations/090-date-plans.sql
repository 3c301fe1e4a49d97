create type date_plan_state as enum (
  'proposed', 'countered', 'confirmed', 'declined', 'cancelled', 'met', 'not_met'
);

create table date_plans (
  -- A plan has the id of the message that displays it in the chat.
  id uuid primary key references messages on delete cascade,
  match_id uuid not null references matches on delete cascade,
  proposer_id uuid not null,
  recipient_id uuid not null,
  title text not null,
  place text not null,
  latitude double precision,
  longitude double precision,
  slots timestamptz(3)[] not null check (cardinality(slots) between 1 and 3),
  chosen_slot timestamptz(3) check (chosen_slot = any (slots)),
  -- The latest time at which the date can start. It orders the Dates lists.
  latest_slot timestamptz(3) not null
    generated always as (coalesce(chosen_slot, greatest(slots[1], slots[2], slots[3]))) stored,
  state date_plan_state not null,
  revision integer not null,
  check ((latitude is null) = (longitude is null)),
  check (chosen_slot is not null or state not in ('confirmed', 'met', 'not_met'))
);
create index on date_plans (match_id);
create index on date_plans (proposer_id, latest_slot, id) where state in ('proposed', 'countered');
create index on date_plans (recipient_id, latest_slot, id) where state in ('proposed', 'countered');
create index on date_plans (proposer_id, latest_slot, id)
  where state not in ('proposed', 'countered');
create index on date_plans (recipient_id, latest_slot, id)
  where state not in ('proposed', 'countered');
call enable_row_security('date_plans');
grant select, insert, update (proposer_id, recipient_id, slots, chosen_slot, state, revision)
  on date_plans to overlap_member;
-- The policy of `matches` restricts the subquery to the member's own matches.
create policy participant_access on date_plans to overlap_member using (
  (least(proposer_id, recipient_id), greatest(proposer_id, recipient_id)) = (
    select first_user_id, second_user_id from matches
    where matches.id = match_id and ended_at is null
  )
);

create table meeting_answers (
  date_plan_id uuid not null references date_plans on delete cascade,
  user_id uuid not null references users on delete cascade,
  has_met boolean not null,
  created_at timestamptz(3) not null,
  primary key (date_plan_id, user_id)
);
create index on meeting_answers (user_id);
call enable_row_security('meeting_answers');
grant select, insert on meeting_answers to overlap_member;
create policy participant_access on meeting_answers as restrictive to overlap_member
  using (exists (select from date_plans where id = date_plan_id));
-- A mutual yes needs the partner's "yes". Their "no" is indistinguishable from no answer.
create policy participant_select on meeting_answers for select to overlap_member
  using (has_met or user_id = (select current_user_id()));
create policy owner_insert on meeting_answers for insert to overlap_member
  with check (user_id = (select current_user_id()));
