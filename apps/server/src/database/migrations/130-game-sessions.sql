create type game_kind as enum (
  'two_truths', 'this_or_that', 'would_you_rather', 'roulette', 'emoji_story'
);
create type game_state as enum ('open', 'done');

create table game_sessions (
  -- A session shares the id of the message that displays it.
  id uuid primary key references messages on delete cascade,
  match_id uuid not null references matches on delete cascade,
  starter_id uuid not null,
  responder_id uuid not null,
  kind game_kind not null,
  -- `prompt` and `answers` hold values that are withheld until `state` is done.
  prompt jsonb not null,
  answers jsonb not null,
  state game_state not null
);
create index on game_sessions (match_id);
call enable_row_security('game_sessions');
grant select, insert, update (answers, state) on game_sessions to overlap_member;
-- The policy of `messages` restricts this subquery to the member's own active matches.
-- With `exists` over all three columns, the planner can choose to read the sender's whole history.
create policy participant_access on game_sessions to overlap_member using (
  (match_id, starter_id) = (
    select messages.match_id, sender_id from messages where messages.id = game_sessions.id
  )
);
