-- Roles belong to the cluster, so a migration of another database may create them concurrently.
do $$
declare
  role_name text;
begin
  foreach role_name in array array['overlap_member', 'overlap_moderator', 'overlap_system'] loop
    begin
      if to_regrole(role_name) is null then
        execute format('create role %I nologin', role_name);
      end if;
      if not pg_has_role(role_name, 'usage') then
        execute format('grant %I to current_user', role_name);
      end if;
    exception when duplicate_object or unique_violation then
      null;
    end;
  end loop;
end $$;

alter default privileges revoke execute on functions from public;

-- Call this for every table. Members and moderators then need an explicit grant and policy.
create procedure enable_row_security(table_name regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', table_name);
  execute format('grant select, insert, update, delete on %s to overlap_system', table_name);
  execute format('create policy system_access on %s to overlap_system using (true)', table_name);
end $$;

-- The queue's public view omits payloads, so each id in a payload is also stored as a job flag.
create function enqueue_job(
  job_name text, payload json, run_at timestamptz, max_attempts integer, job_key text
) returns void language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform graphile_worker.add_job(
    job_name, payload, run_at => run_at, max_attempts => max_attempts, job_key => job_key,
    flags => array(
      select (regexp_matches(payload::text, '[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}', 'g'))[1]
    )
  );
end $$;
grant execute on function enqueue_job to overlap_member, overlap_moderator, overlap_system;

-- Deletes the pending and failed jobs whose payload holds one of `ids`. A running job remains.
create function delete_referencing_jobs(ids uuid[]) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform graphile_worker.complete_jobs(
    array(select id from graphile_worker.jobs where flags ?| ids::text[] and locked_at is null)
  );
end $$;
grant execute on function delete_referencing_jobs to overlap_system;

-- The columns are those of rate-limiter-flexible. A crash resets the unlogged counters.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
call enable_row_security('rate_limits');
