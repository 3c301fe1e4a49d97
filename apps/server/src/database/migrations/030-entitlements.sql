create type subscription_plan as enum ('monthly', 'quarterly');

create table entitlements (
  user_id uuid primary key references users on delete cascade,
  plan subscription_plan not null,
  premium_expires_at timestamptz(3) not null,
  boost_expires_at timestamptz(3)
);
call enable_row_security('entitlements');
grant select, update (boost_expires_at) on entitlements to overlap_member;
create policy owner_access on entitlements to overlap_member
  using (user_id = (select current_user_id()));
