create table hidden_contacts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  identifier_hash bytea not null,
  kind identifier_kind not null,
  -- The masked identifier.
  hint text not null,
  label text not null,
  created_at timestamptz(3) not null,
  unique (identifier_hash, user_id)
);
create index on hidden_contacts (user_id, created_at, id);
call enable_row_security('hidden_contacts');
grant select, insert, update (label), delete on hidden_contacts to overlap_member;
create policy owner_access on hidden_contacts to overlap_member
  using (user_id = (select current_user_id()));
