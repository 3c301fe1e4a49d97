-- The queue's public view omits payloads, so each id in a payload is also stored as a job flag.
create or replace function enqueue_job(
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

-- Deletes the pending and failed jobs whose payload holds one of `ids`. A running job remains.
create function delete_referencing_jobs(ids uuid[]) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform graphile_worker.complete_jobs(
    array(select id from graphile_worker.jobs where flags ?| ids::text[] and locked_at is null)
  );
end $$;
grant execute on function delete_referencing_jobs to overlap_system;
