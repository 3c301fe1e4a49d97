create type case_kind as enum ('photo', 'report', 'flagged_text', 'verification', 'appeal', 'ban');
create type moderation_action as enum (
  'approve', 'reject', 'dismiss', 'warn', 'ban', 'reverse_ban'
);

-- Whether the current moderator filed the report or took part in the flagged conversation.
create function is_case_participant(kind case_kind, case_id uuid) returns boolean
language sql stable security definer set search_path = public, pg_temp
return case kind
  when 'report' then exists (
    select from reports where id = case_id and reporter_id = (select current_user_id())
  )
  when 'flagged_text' then exists (
    select from flagged_texts join match_members using (match_id)
    where id = case_id and user_id = (select current_user_id())
  ) or exists (
    select from flagged_texts
    where id = case_id and source = 'like_comment'
      and source_key = (select find_user_key(current_user_id())::text)
  )
  else false
end;
grant execute on function is_case_participant to overlap_moderator;

-- The audit log. Moderators can append to it and cannot change it.
create table moderation_decisions (
  id uuid primary key default gen_random_uuid(),
  case_kind case_kind not null,
  -- No foreign key: each kind has its own table, and a rejected photo's row is deleted.
  case_id uuid not null,
  moderator_id uuid references users on delete set null,
  target_id uuid not null references users on delete cascade,
  action moderation_action not null,
  reason text not null,
  -- `ban` beside action `warn` records a ban by the count of actioned reports.
  sanction_kind sanction_kind,
  created_at timestamptz(3) not null,
  unique (case_kind, case_id)
);
create index on moderation_decisions (created_at, id);
create index on moderation_decisions (target_id, created_at, id);
create index on moderation_decisions (moderator_id);
call enable_row_security('moderation_decisions');
grant select, insert on moderation_decisions to overlap_moderator;
create policy moderator_access on moderation_decisions to overlap_moderator
  using (target_id <> (select current_user_id()) and not is_case_participant(case_kind, case_id))
  with check (target_id <> moderator_id and moderator_id = (select current_user_id()));

-- A page cursor holds one timestamp, so an urgent case is backdated by 10 years to sort first.
create function get_queue_time(created_at timestamptz, is_urgent boolean) returns timestamptz
language sql immutable
return case
  when is_urgent then (created_at at time zone 'UTC' - interval '10 years') at time zone 'UTC'
  else created_at
end;
grant execute on function get_queue_time to overlap_member, overlap_moderator, overlap_system;

create index on reports (get_queue_time(created_at, is_urgent), id) where state = 'open';
create index on flagged_texts (get_queue_time(created_at, is_urgent), id) where state = 'pending';
create index on verifications (submitted_at, id) where state = 'pending';
create index on appeals (created_at, ban_id) where rejection_reason is null;
create index on sanctions (created_at, id) where kind = 'ban' and ended_at is null;
