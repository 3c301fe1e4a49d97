create type gender as enum ('woman', 'man', 'non_binary');

-- Each onboarding chapter has its own table, so no column of a saved chapter is nullable.
create table profiles (
  user_id uuid primary key references users on delete cascade,
  name text not null,
  birthdate date not null,
  gender gender not null,
  gender_description text not null,
  orientation text not null,
  is_orientation_visible boolean not null,
  -- The count of completed chapters.
  onboarding_step integer not null default 1 check (onboarding_step between 1 and 6),
  is_discoverable boolean not null default true,
  is_incognito boolean not null default false
);

create table profile_descriptions (
  user_id uuid primary key references profiles on delete cascade,
  bio text not null,
  prompts jsonb not null,
  interests text[] not null
);

create table profile_lifestyles (
  user_id uuid primary key references profiles on delete cascade,
  drinking smallint not null check (drinking between 0 and 4),
  smoking smallint not null check (smoking between 0 and 4),
  activity smallint not null check (activity between 0 and 4),
  social_energy smallint not null check (social_energy between 0 and 4),
  children_preference smallint not null check (children_preference between 0 and 4)
);

create table profile_values (
  user_id uuid primary key references profiles on delete cascade,
  value_ranking text[] not null check (cardinality(value_ranking) = 8),
  top_values text[] not null check (cardinality(top_values) = 3)
);

create table profile_preferences (
  user_id uuid primary key references profiles on delete cascade,
  goals text[] not null check (cardinality(goals) > 0),
  is_social_protection_discoverable boolean not null,
  seeking text[] not null check (cardinality(seeking) > 0),
  min_age integer not null check (min_age >= 18),
  max_age integer not null check (max_age >= min_age),
  max_distance_km integer not null check (max_distance_km > 0),
  city_id integer not null
);

do $$
declare
  table_name regclass;
begin
  foreach table_name in array array[
    'profiles', 'profile_descriptions', 'profile_lifestyles', 'profile_values',
    'profile_preferences'
  ]::regclass[] loop
    call enable_row_security(table_name);
    execute format('grant select, insert, update on %s to overlap_member', table_name);
    execute format(
      'create policy owner_access on %s to overlap_member
         using (user_id = (select current_user_id()))',
      table_name
    );
  end loop;
end $$;

grant select on profiles, profile_descriptions to overlap_moderator;
create policy moderator_access on profiles to overlap_moderator using (true);
create policy moderator_access on profile_descriptions to overlap_moderator using (true);

create function list_member_summaries(user_ids uuid[])
returns table (id uuid, name text, is_verified boolean, photo_id uuid)
language sql stable security definer set search_path = public, pg_temp as $$
  select users.id, profiles.name, users.is_verified, (
    select photos.id from photos
    where photos.user_id = users.id and photos.state = 'approved'
    order by photos.position limit 1
  )
  from users join profiles on profiles.user_id = users.id
  where users.id = any (user_ids)
$$;
grant execute on function list_member_summaries
  to overlap_member, overlap_moderator, overlap_system;
