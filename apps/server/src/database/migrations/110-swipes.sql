create type swipe_kind as enum ('pass', 'like', 'super_like');

-- Integer keys, because Discover reads all of the viewer's swipes on each request.
create table swipes (
  swiper_key integer not null references users (user_key) on delete cascade,
  target_key integer not null references users (user_key) on delete cascade,
  -- Breaks ties in the liked-you list, and is the `client_id` of the comment's message.
  id uuid not null default gen_random_uuid(),
  kind swipe_kind not null,
  comment_text text,
  quoted_text text,
  is_comment_flagged boolean not null default false,
  created_at timestamptz(3) not null,
  primary key (swiper_key, target_key),
  check (swiper_key <> target_key),
  check ((comment_text is null) = (quoted_text is null))
);
create index on swipes (target_key, kind, swiper_key);
create index on swipes (target_key, created_at, id) where kind <> 'pass';
call enable_row_security('swipes');
grant select, insert, update (kind, comment_text, quoted_text, is_comment_flagged, created_at), delete
  on swipes to overlap_member;
create policy owner_access on swipes to overlap_member
  using (swiper_key = (select find_user_key(current_user_id())));

-- Runs with its owner's privileges. A function would read every like to return one page.
create view received_likes as
select swipes.id, users.id as sender_id, swiper_key, comment_text, quoted_text, is_comment_flagged,
  swipes.created_at
from swipes join users on users.user_key = swiper_key
where target_key = (select find_user_key(current_user_id())) and kind <> 'pass';
grant select on received_likes to overlap_member;

-- The member who completes a match also posts the comment that the partner wrote earlier.
create policy like_comment_insert on messages for insert to overlap_member with check (
  exists (
    select from received_likes
    join match_members on match_members.user_id = received_likes.sender_id
    where match_members.match_id = messages.match_id
      and received_likes.sender_id = messages.sender_id
      and received_likes.id = messages.client_id
      and received_likes.comment_text = messages.body
  )
);

-- Returns whether neither member is banned or deleting, and keeps that true until commit. Without
-- the lock, a concurrent ban or deletion would miss the new match when it ends the others.
create function lock_matchable_pair(other_id uuid) returns boolean
language sql security definer set search_path = public, pg_temp as $$
  select count(*) = 2 from (
    select from users
    where id in (other_id, (select current_user_id())) and status in ('active', 'warned')
    order by id for share
  ) as matchable_users
$$;
grant execute on function lock_matchable_pair to overlap_member;

create table daily_like_counts (
  user_id uuid primary key references users on delete cascade,
  local_date date not null,
  resets_at timestamptz(3) not null,
  like_count integer not null,
  super_like_count integer not null
);
call enable_row_security('daily_like_counts');
grant select, insert, update on daily_like_counts to overlap_member;
create policy owner_access on daily_like_counts to overlap_member
  using (user_id = (select current_user_id()));
