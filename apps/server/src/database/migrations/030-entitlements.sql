create type subscription_plan as enum ('monthly', 'quarterly');
create type store_platform as enum ('ios', 'android');
create type subscription_state as enum (
  'pending', 'active', 'grace_period', 'billing_retry', 'paused', 'expired'
);

-- The member's longest-lasting store subscription, and their latest boost.
create table entitlements (
  user_id uuid primary key references users on delete cascade,
  plan subscription_plan not null,
  store_platform store_platform,
  state subscription_state not null default 'active',
  will_renew boolean not null default false,
  -- Null unless `state` is `active` or `grace_period`.
  premium_expires_at timestamptz(3),
  boost_expires_at timestamptz(3)
);
call enable_row_security('entitlements');
grant select, update (boost_expires_at) on entitlements to overlap_member;
create policy owner_access on entitlements to overlap_member
  using (user_id = (select current_user_id()));
