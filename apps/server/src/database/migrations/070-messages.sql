create type message_kind as enum ('text', 'game', 'date');

create table messages (
  id uuid primary key default gen_random_uuid(),
  match_id uuid not null references matches on delete cascade,
  sender_id uuid not null,
  client_id uuid not null,
  kind message_kind not null,
  body text not null,
  -- The prompt answer or photo caption that a like comment refers to.
  quoted_text text,
  is_flagged boolean not null,
  -- `sequence` orders the history. `change_sequence` advances when a game or date plan changes.
  sequence integer not null,
  change_sequence integer not null,
  created_at timestamptz(3) not null,
  unique (match_id, sender_id, client_id),
  unique (match_id, sequence),
  unique (match_id, change_sequence)
);
call enable_row_security('messages');
grant select, insert, update (change_sequence) on messages to overlap_member;
-- The policy of `matches` restricts these subqueries to the member's own matches.
-- With `exists`, the planner can choose to hash all of those matches to check one row.
create policy participant_access on messages as restrictive to overlap_member
  using ((select ended_at is null from matches where id = match_id));
create policy participant_select on messages for select to overlap_member using (true);
create policy participant_update on messages for update to overlap_member using (true);
create policy sender_insert on messages for insert to overlap_member
  with check (sender_id = (select current_user_id()));
