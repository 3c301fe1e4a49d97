create type push_platform as enum ('ios', 'android');

create table push_tokens (
  session_id uuid primary key references sessions on delete cascade,
  platform push_platform not null,
  token text not null,
  unique (platform, token)
);
call enable_row_security('push_tokens');

-- The token can belong to another member's session, if that member used the same phone.
create function register_push_token(
  own_session_id uuid, new_platform push_platform, new_token text
) returns void language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- Lock first, or concurrent registrations of one session would violate the primary key.
  perform from sessions where id = own_session_id and user_id = current_user_id()
    for no key update;
  if found then
    delete from push_tokens where session_id = own_session_id;
    insert into push_tokens (session_id, platform, token)
    values (own_session_id, new_platform, new_token)
    on conflict (platform, token) do update set session_id = own_session_id;
  end if;
end $$;
grant execute on function register_push_token to overlap_member;

-- Enqueues a job for each device of the recipient, with its `sessionId` added to `payload`.
create function enqueue_device_jobs(recipient_id uuid, job_name text, payload jsonb) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform enqueue_job(
    job_name, (payload || jsonb_build_object('sessionId', session_id))::json, null, null, null
  )
  from push_tokens join sessions on sessions.id = session_id
  where user_id = recipient_id;
end $$;
grant execute on function enqueue_device_jobs to overlap_member, overlap_moderator, overlap_system;
