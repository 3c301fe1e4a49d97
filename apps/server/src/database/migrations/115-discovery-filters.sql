-- The age and distance filters are columns of `profile_preferences`.
create table discovery_filters (
  user_id uuid primary key references users on delete cascade,
  filters jsonb not null
);
call enable_row_security('discovery_filters');
grant select, insert, update (filters) on discovery_filters to overlap_member;
create policy owner_access on discovery_filters to overlap_member
  using (user_id = (select current_user_id()));
