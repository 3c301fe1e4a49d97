create table journal_notes (
  owner_id uuid not null references users on delete cascade,
  -- The phone generates it. It is unique by owner, so a conflict discloses no other member's note.
  id uuid not null,
  -- Null once the other member is purged.
  match_id uuid references matches on delete set null,
  title text not null,
  body text not null,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  primary key (owner_id, id)
);
create index on journal_notes (owner_id, created_at, id);
create index on journal_notes (match_id, owner_id, created_at, id);
call enable_row_security('journal_notes');
grant select, insert, update (title, body, updated_at), delete on journal_notes to overlap_member;
-- The policy of `matches` restricts the subquery to the member's own matches, active or ended.
create policy owner_access on journal_notes to overlap_member
  using (owner_id = (select current_user_id()))
  with check (
    owner_id = (select current_user_id())
    and (match_id is null or exists (select from matches where matches.id = match_id))
  );
