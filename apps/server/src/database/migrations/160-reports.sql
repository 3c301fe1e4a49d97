create type report_reason as enum (
  'harassment', 'threat', 'outing_or_blackmail', 'sexual_content', 'scam', 'fake_profile',
  'underage', 'other'
);
create type report_state as enum ('open', 'actioned', 'dismissed');

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users on delete cascade,
  target_id uuid not null references users on delete cascade,
  client_id uuid not null,
  reason report_reason not null,
  note text not null,
  is_urgent boolean not null,
  state report_state not null default 'open',
  created_at timestamptz(3) not null,
  unique (reporter_id, client_id),
  check (reporter_id <> target_id)
);
create index on reports (target_id);
call enable_row_security('reports');
grant select on reports to overlap_member;
create policy reporter_access on reports to overlap_member
  using (reporter_id = (select current_user_id()));
grant select, update (state) on reports to overlap_moderator;
create policy moderator_access on reports to overlap_moderator
  using ((select current_user_id()) not in (reporter_id, target_id));

-- The evidence. Members cannot read it, since a block hides the history from both of them.
create table report_messages (
  report_id uuid not null references reports on delete cascade,
  sequence integer not null,
  is_from_target boolean not null,
  is_reported boolean not null,
  kind message_kind not null,
  text text not null,
  created_at timestamptz(3) not null,
  primary key (report_id, sequence)
);
call enable_row_security('report_messages');
grant select on report_messages to overlap_moderator;
create policy moderator_access on report_messages to overlap_moderator
  using (exists (select from reports where id = report_id and state = 'open'));

-- One row for each reporter with an actioned report. It persists after the reporter's purge.
create table report_strikes (
  id uuid primary key default gen_random_uuid(),
  target_id uuid not null references users on delete cascade,
  reporter_id uuid references users on delete set null,
  unique (target_id, reporter_id)
);
create index on report_strikes (reporter_id);
call enable_row_security('report_strikes');
grant select, insert, delete on report_strikes to overlap_moderator;
create policy moderator_access on report_strikes to overlap_moderator
  using (target_id <> (select current_user_id()));
