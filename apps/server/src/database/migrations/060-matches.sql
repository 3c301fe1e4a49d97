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
-- With `in`, the planner expects one row, and reads all of a member's matches for each page.
create policy participant_access on matches to overlap_member using (
  array_position(array[first_user_id, second_user_id], (select current_user_id())) is not null
);
grant select, update (ended_at, end_reason) on matches to overlap_moderator;
create policy moderator_access on matches to overlap_moderator using (true);

-- One row for each side of a match.
create table match_members (
  match_id uuid not null references matches on delete cascade,
  user_id uuid not null,
  partner_id uuid not null,
  -- A copy of `users.user_key`. Discover and the liked-you list read it for each of the matches.
  partner_key integer not null,
  read_sequence integer not null default 0,
  unread_count integer not null default 0,
  last_activity_at timestamptz(3) not null,
  -- A copy of `matches.ended_at`, so that the active and the former list each have an index.
  match_ended_at timestamptz(3),
  -- The name at that time. A former match must not learn of a later change.
  former_partner_name text not null default '',
  primary key (match_id, user_id)
);
create index on match_members (user_id, partner_id) include (partner_key);
create index on match_members (user_id, last_activity_at, match_id) where match_ended_at is null;
create index on match_members (user_id, match_ended_at, match_id) where match_ended_at is not null;
create index on match_members (user_id) where match_ended_at is null and unread_count > 0;
call enable_row_security('match_members');
grant select, insert, update (read_sequence, unread_count, last_activity_at)
  on match_members to overlap_member;
create policy participant_access on match_members to overlap_member
  using (array_position(array[user_id, partner_id], (select current_user_id())) is not null);

create function copy_match_end() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update match_members
  set match_ended_at = new.ended_at,
    former_partner_name = coalesce(
      (select name from profiles where user_id = partner_id and new.ended_at is not null), ''
    )
  where match_id = new.id;
  return null;
end $$;
create trigger copy_match_end after update of ended_at on matches
  for each row when (old.ended_at is distinct from new.ended_at) execute function copy_match_end();

-- Returns the match's next sequence number. A change by `actor_id` is unread for the partner.
create function record_match_change(changed_match_id uuid, actor_id uuid, changed_at timestamptz)
returns integer language plpgsql as $$
declare
  next_sequence integer;
begin
  update matches set last_sequence = last_sequence + 1 where id = changed_match_id
  returning last_sequence into strict next_sequence;
  if actor_id is not null then
    update match_members
    set last_activity_at = changed_at, unread_count = unread_count + (user_id <> actor_id)::integer
    where match_id = changed_match_id;
  end if;
  return next_sequence;
end $$;
grant execute on function record_match_change to overlap_member, overlap_system;

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  -- No foreign key: the blocked list would then disclose whether an account exists.
  blocked_id uuid not null,
  -- Supplied by the blocker's app, which can name only a member whom it has displayed.
  blocked_name text not null default '',
  created_at timestamptz(3) not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);
create index on blocks (blocker_id, created_at, blocked_id);
call enable_row_security('blocks');
grant select, insert, delete on blocks to overlap_member;
create policy owner_access on blocks to overlap_member
  using (blocker_id = (select current_user_id()));

create function delete_received_blocks() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from blocks where blocked_id = old.id;
  return null;
end $$;
create trigger delete_received_blocks after delete on users
  for each row execute function delete_received_blocks();
