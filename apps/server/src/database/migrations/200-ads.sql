create table ads (
  id uuid primary key,
  title text not null,
  body text not null,
  link_url text not null,
  image_file_key text,
  created_at timestamptz(3) not null,
  retired_at timestamptz(3)
);
call enable_row_security('ads');
grant select on ads to overlap_member;
create policy member_select on ads for select to overlap_member using (true);

-- The purge sets `user_id` to null here and in `ad_reports`, so that an ad's totals do not change.
create table ad_impressions (
  ad_id uuid not null references ads on delete cascade,
  user_id uuid references users on delete set null,
  idempotency_key uuid not null,
  is_tapped boolean not null,
  created_at timestamptz(3) not null,
  unique (ad_id, user_id, idempotency_key)
);
create index on ad_impressions (user_id, ad_id, created_at);
call enable_row_security('ad_impressions');
grant select, insert, update (is_tapped) on ad_impressions to overlap_member;
create policy owner_access on ad_impressions to overlap_member
  using (user_id = (select current_user_id()));

create type ad_report_reason as enum ('offensive', 'misleading', 'irrelevant');

create table ad_reports (
  ad_id uuid not null references ads on delete cascade,
  user_id uuid references users on delete set null,
  reason ad_report_reason not null,
  created_at timestamptz(3) not null,
  unique (ad_id, user_id)
);
create index on ad_reports (user_id);
call enable_row_security('ad_reports');
grant select, insert on ad_reports to overlap_member;
create policy owner_access on ad_reports to overlap_member
  using (user_id = (select current_user_id()));
