create type photo_state as enum ('pending', 'approved');

create table photos (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  idempotency_key text not null,
  position integer not null,
  state photo_state not null default 'pending',
  created_at timestamptz(3) not null,
  unique (user_id, idempotency_key)
);
create index on photos (created_at, id) where state = 'pending';
call enable_row_security('photos');
grant select, insert (id, user_id, idempotency_key, position, created_at), update (position), delete
  on photos to overlap_member;
create policy owner_access on photos to overlap_member
  using (user_id = (select current_user_id()));
grant select, update (state), delete on photos to overlap_moderator;
create policy moderator_access on photos to overlap_moderator using (true);
