-- The latest verified state of each subscription. Only the system role has access, because a Google
-- Play `subscription_id` is the purchase token.
create table store_subscriptions (
  id uuid primary key default gen_random_uuid(),
  store_platform store_platform not null,
  subscription_id text not null,
  replaced_subscription_id text,
  user_id uuid not null references users on delete cascade,
  plan subscription_plan not null,
  state subscription_state not null,
  will_renew boolean not null,
  access_expires_at timestamptz(3),
  observed_at timestamptz(3) not null,
  unique (store_platform, subscription_id)
);
create index on store_subscriptions (user_id);
create index on store_subscriptions (store_platform, replaced_subscription_id);
call enable_row_security('store_subscriptions');
