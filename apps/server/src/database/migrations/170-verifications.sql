create type verification_state as enum (
  'awaiting_selfie', 'pending', 'approved', 'rejected', 'lapsed'
);

-- One row for each pose that the server issues.
create table verifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  pose text not null,
  state verification_state not null default 'awaiting_selfie',
  -- Fixed at submission, so that a photo added during the review is not covered by it.
  compared_photo_ids uuid[] not null default '{}',
  rejection_reason text,
  created_at timestamptz(3) not null,
  submitted_at timestamptz(3),
  check ((state = 'awaiting_selfie') = (submitted_at is null))
);
create index on verifications (user_id, created_at);
create unique index on verifications (user_id) where state in ('pending', 'approved');
call enable_row_security('verifications');
grant select, insert (user_id, pose, created_at), update (state, compared_photo_ids, submitted_at)
  on verifications to overlap_member;
create policy owner_access on verifications to overlap_member
  using (user_id = (select current_user_id()));
create policy owner_submission on verifications as restrictive for update to overlap_member
  using (state = 'awaiting_selfie') with check (state = 'pending');
grant select, update (state, rejection_reason) on verifications to overlap_moderator;
create policy moderator_access on verifications to overlap_moderator
  using (user_id <> (select current_user_id()));

-- A trigger, because photos cannot import moderation, and a job would leave `is_verified` stale.
create function lapse_verification() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  lapsed_id uuid;
begin
  -- Lock first, or concurrent deletions would each see the other's photo. A purge finds no user.
  perform from users where id = old.user_id for no key update;
  if not found then
    return null;
  end if;

  update verifications set state = 'lapsed'
  where user_id = old.user_id and state = 'approved'
    and not exists (select from photos where photos.id = any (compared_photo_ids))
  returning id into lapsed_id;
  if found then
    update users set is_verified = false where id = old.user_id;
    insert into trust_adjustments (user_id, reason, source_id, points, created_at)
    select user_id, 'verification_lapsed', source_id, -points, now()
    from trust_adjustments
    where user_id = old.user_id and reason = 'verified' and source_id = lapsed_id;
  end if;
  return null;
end $$;
create trigger lapse_verification after delete on photos
  for each row execute function lapse_verification();
