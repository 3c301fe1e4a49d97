create type trust_reason as enum (
  'verified', 'verification_lapsed', 'date_met', 'report_actioned', 'report_reversed',
  'message_flagged', 'message_cleared'
);

create table trust_adjustments (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  reason trust_reason not null,
  -- No foreign key: an adjustment persists after its source is purged.
  source_id uuid not null,
  points integer not null,
  created_at timestamptz(3) not null,
  unique (user_id, reason, source_id)
);
create index on trust_adjustments (user_id, created_at, id);
call enable_row_security('trust_adjustments');
grant select on trust_adjustments to overlap_member;
create policy owner_access on trust_adjustments to overlap_member
  using (user_id = (select current_user_id()));

create function add_trust_points() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update users set trust_points = trust_points + new.points where id = new.user_id;
  return null;
end $$;
create trigger add_trust_points after insert on trust_adjustments
  for each row execute function add_trust_points();

-- A member may apply only their own flagged message, or a met date to themselves or a match.
create function apply_trust_adjustment(
  target_id uuid, new_reason trust_reason, new_source_id uuid, new_points integer,
  max_count integer, applied_at timestamptz
) returns void language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if current_setting('role') = 'overlap_member' and (
    (new_reason in ('message_flagged', 'date_met') and target_id = current_user_id())
    or (new_reason = 'date_met' and exists (
      select from match_members where user_id = current_user_id() and partner_id = target_id
    ))
  ) is not true then
    raise insufficient_privilege using message = format('reason %s is not permitted', new_reason);
  end if;

  -- Lock first, or concurrent adjustments could exceed max_count.
  perform from users where id = target_id for no key update;
  insert into trust_adjustments (user_id, reason, source_id, points, created_at)
  select target_id, new_reason, new_source_id, new_points, applied_at
  where max_count is null or max_count > (
    select count(*) from trust_adjustments where user_id = target_id and reason = new_reason
  )
  on conflict do nothing;
end $$;
grant execute on function apply_trust_adjustment
  to overlap_member, overlap_moderator, overlap_system;
