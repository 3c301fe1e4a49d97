create type sanction_kind as enum ('warning', 'ban');

-- A sanction references neither its case nor its moderator, so it persists after their purge.
create table sanctions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  kind sanction_kind not null,
  reason text not null,
  created_at timestamptz(3) not null,
  -- When the warning was acknowledged or the ban was reversed.
  ended_at timestamptz(3)
);
create index on sanctions (user_id, created_at);
create unique index on sanctions (user_id) where kind = 'ban' and ended_at is null;
call enable_row_security('sanctions');
grant select on sanctions to overlap_member;
create policy owner_access on sanctions to overlap_member
  using (user_id = (select current_user_id()));
grant select, insert, update (ended_at) on sanctions to overlap_moderator;
create policy moderator_access on sanctions to overlap_moderator
  using (user_id <> (select current_user_id()));

create table appeals (
  ban_id uuid primary key references sanctions on delete cascade,
  text text not null,
  rejection_reason text,
  created_at timestamptz(3) not null
);
call enable_row_security('appeals');
grant select, insert (ban_id, text, created_at) on appeals to overlap_member;
grant select, update (rejection_reason) on appeals to overlap_moderator;
-- The policies of `sanctions` restrict this subquery for each role.
create policy ban_access on appeals to overlap_member, overlap_moderator
  using (exists (select from sanctions where id = ban_id and kind = 'ban'));

create function acknowledge_warning(warning_id uuid, acknowledged_at timestamptz) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  member_id uuid := current_user_id();
begin
  -- Lock first, or a warning issued concurrently would be left with status active.
  perform from users where id = member_id for no key update;
  update sanctions set ended_at = acknowledged_at
  where id = warning_id and user_id = member_id and kind = 'warning' and ended_at is null;
  update users set status = 'active'
  where id = member_id and status = 'warned'
    and not exists (select from sanctions where user_id = member_id and ended_at is null);
end $$;
grant execute on function acknowledge_warning to overlap_member;

-- Recorded at the ban, because a member banned after requesting deletion keeps status deleting.
create function update_banned_identifiers() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.ended_at is null then
    insert into banned_identifiers
    select identifier_hash from identifiers where user_id = new.user_id
    on conflict do nothing;
  else
    delete from banned_identifiers
    where identifier_hash in (select identifier_hash from identifiers where user_id = new.user_id);
  end if;
  return null;
end $$;
create trigger update_banned_identifiers after insert or update on sanctions
  for each row when (new.kind = 'ban') execute function update_banned_identifiers();
