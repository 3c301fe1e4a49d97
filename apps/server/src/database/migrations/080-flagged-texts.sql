create type text_source as enum ('message', 'game', 'date_plan', 'like_comment', 'profile');
create type flagged_text_state as enum ('pending', 'confirmed', 'cleared');

create table flagged_texts (
  id uuid primary key default gen_random_uuid(),
  author_id uuid not null references users on delete cascade,
  source text_source not null,
  source_key text not null,
  match_id uuid references matches on delete set null,
  text text not null,
  categories text[] not null,
  is_urgent boolean not null,
  state flagged_text_state not null default 'pending',
  created_at timestamptz(3) not null,
  unique (author_id, source, source_key)
);
create index on flagged_texts (match_id);
call enable_row_security('flagged_texts');
grant select,
  insert (author_id, source, source_key, match_id, text, categories, is_urgent, created_at)
  on flagged_texts to overlap_member;
create policy author_access on flagged_texts to overlap_member
  using (author_id = (select current_user_id()));
grant select, update (state) on flagged_texts to overlap_moderator;
create policy moderator_access on flagged_texts to overlap_moderator using (
  author_id <> (select current_user_id()) and not exists (
    select from matches
    where matches.id = match_id and (select current_user_id()) in (first_user_id, second_user_id)
  )
  -- The `source_key` of a like comment is its recipient's `user_key`.
  and (source, source_key) <> (
    'like_comment', (select user_key::text from users where users.id = (select current_user_id()))
  )
);

-- Removes a confirmed text from each profile field that holds it. Moderators cannot edit profiles.
create function remove_profile_text(flagged_text_id uuid) returns void
language sql security definer set search_path = public, pg_temp as $$
  with confirmed as (
    select author_id, text from flagged_texts where id = flagged_text_id and state = 'confirmed'
  ), updated_basics as (
    update profiles
    set name = coalesce(nullif(name, text), 'Member'),
      gender_description = coalesce(nullif(gender_description, text), ''),
      orientation = coalesce(nullif(orientation, text), '')
    from confirmed where user_id = author_id
  )
  update profile_descriptions
  set bio = coalesce(nullif(bio, text), ''),
    prompts = jsonb_path_query_array(
      prompts, '$[*] ? (@.answer != $text)', jsonb_build_object('text', text)
    )
  from confirmed where user_id = author_id
$$;
grant execute on function remove_profile_text to overlap_moderator;
