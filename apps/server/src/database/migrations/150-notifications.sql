-- Chat messages are pushed but not listed, so `new_message` is absent.
create type listed_notification_type as enum (
  'new_match', 'date_proposed', 'date_confirmed', 'date_updated', 'date_cancelled', 'did_you_meet',
  'photo_rejected', 'verification_approved', 'verification_rejected', 'report_reviewed',
  'account_updated'
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  type listed_notification_type not null,
  source_id uuid not null,
  source_revision integer not null default 0,
  match_id uuid references matches on delete cascade,
  slot timestamptz(3),
  reason text,
  is_read boolean not null default false,
  created_at timestamptz(3) not null,
  unique (user_id, type, source_id, source_revision)
);
create index on notifications (user_id, created_at, id);
create index on notifications (match_id);
create index on notifications (created_at);
call enable_row_security('notifications');
grant select, insert, update (is_read) on notifications to overlap_member;
create policy owner_select on notifications for select to overlap_member using (
  user_id = (select current_user_id())
  and (match_id is null or (select ended_at is null from matches where id = match_id))
);
create policy owner_update on notifications for update to overlap_member
  using (user_id = (select current_user_id()));
-- A member's request can notify only that member or one of their matches.
create policy participant_insert on notifications for insert to overlap_member with check (
  user_id = (select current_user_id()) or exists (
    select from matches
    where first_user_id = least(user_id, (select current_user_id()))
      and second_user_id = greatest(user_id, (select current_user_id()))
  )
);
grant insert on notifications to overlap_moderator;
create policy moderator_insert on notifications for insert to overlap_moderator with check (true);

-- A member without a row has the defaults of `DEFAULT_NOTIFICATION_PREFERENCES`.
create table notification_preferences (
  user_id uuid primary key references users on delete cascade,
  is_match_push_enabled boolean not null,
  is_message_push_enabled boolean not null,
  is_date_push_enabled boolean not null,
  is_account_push_enabled boolean not null,
  is_preview_enabled boolean not null
);
call enable_row_security('notification_preferences');
grant select, insert, update on notification_preferences to overlap_member;
create policy owner_access on notification_preferences to overlap_member
  using (user_id = (select current_user_id()));
