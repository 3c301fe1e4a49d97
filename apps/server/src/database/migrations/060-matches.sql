create type match_end_reason as enum ('unmatch', 'block', 'ban', 'deletion');

create table matches (
  id uuid primary key default gen_random_uuid(),
  first_user_id uuid not null references users on delete cascade,
  second_user_id uuid not null references users on delete cascade,
  total_score integer not null,
  axis_scores jsonb not null,
  last_sequence integer not null default 0,
  created_at timestamptz(3) not null,
  ended_at timestamptz(3),
  end_reason match_end_reason,
  check (first_user_id < second_user_id),
  check ((ended_at is null) = (end_reason is null)),
  unique (first_user_id, second_user_id)
);
create index on matches (second_user_id);
call enable_row_security('matches');
grant select, insert, update (last_sequence, ended_at, end_reason) on matches to overlap_member;
create policy participant_access on matches to overlap_member
  using ((select current_user_id()) in (first_user_id, second_user_id));
grant select, update (ended_at, end_reason) on matches to overlap_moderator;
create policy moderator_access on matches to overlap_moderator using (true);

-- One row for each side of a match.
create table match_members (
  match_id uuid not null references matches on delete cascade,
  user_id uuid not null,
  partner_id uuid not null,
  read_sequence integer not null default 0,
  unread_count integer not null default 0,
  last_activity_at timestamptz(3) not null,
  primary key (match_id, user_id)
);
create index on match_members (user_id, last_activity_at, match_id);
call enable_row_security('match_members');
grant select, insert, update (read_sequence, unread_count, last_activity_at)
  on match_members to overlap_member;
create policy participant_access on match_members to overlap_member
  using ((select current_user_id()) in (user_id, partner_id));

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);
call enable_row_security('blocks');
grant select, insert, delete on blocks to overlap_member;
create policy owner_access on blocks to overlap_member
  using (blocker_id = (select current_user_id()));
