-- One row for each live job runner. `worker_id` is the `locked_by` of the jobs that it runs.
create table worker_heartbeats (
  worker_id text primary key,
  recorded_at timestamptz(3) not null
);
call enable_row_security('worker_heartbeats');
