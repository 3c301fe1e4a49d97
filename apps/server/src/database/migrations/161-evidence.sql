-- Each message with the text that members wrote in it. No role has a grant: moderators read
-- messages only through the two functions below.
create view message_texts with (security_invoker) as
select messages.id, messages.match_id, sender_id, sequence, messages.kind, messages.created_at,
  case
    when messages.kind = 'text' then body
    when messages.kind = 'date' then concat_ws(E'\n', title, nullif(place, ''))
    else concat_ws(
      E'\n',
      prompt ->> 'question',
      (select string_agg(value, ' / ') from jsonb_array_elements_text(prompt -> 'options')),
      (select string_agg(value, E'\n') from jsonb_array_elements_text(prompt -> 'statements')),
      case when game_sessions.kind in ('roulette', 'emoji_story') then concat_ws(
        E'\n',
        'Sender: ' || (answers ->> starter_id::text),
        'Recipient: ' || (answers ->> responder_id::text)
      ) end
    )
  end as text
from messages
left join game_sessions on game_sessions.id = messages.id
left join date_plans on date_plans.id = messages.id;

-- The evidence is the pair's last 100 messages, and 10 on each side of the reported one.
create function insert_report(
  new_client_id uuid, new_target_id uuid, message_id uuid, new_reason report_reason,
  new_note text, new_is_urgent boolean, reported_at timestamptz
) returns void language sql security definer set search_path = public, pg_temp as $$
  with report as (
    insert into reports (reporter_id, target_id, client_id, reason, note, is_urgent, created_at)
    select current_user_id(), id, new_client_id, new_reason, new_note, new_is_urgent, reported_at
    from users where id = new_target_id
    on conflict do nothing
    returning id, reporter_id, target_id
  ), history as not materialized (
    select * from message_texts where match_id = (
      select matches.id from report
      join matches on first_user_id = least(reporter_id, target_id)
        and second_user_id = greatest(reporter_id, target_id)
    )
  ), reported as (
    select sequence from history where id = message_id
  ), excerpt as (
    (select * from history order by sequence desc limit 100)
    union
    (select * from history where sequence <= (table reported) order by sequence desc limit 11)
    union
    (select * from history where sequence > (table reported) order by sequence limit 10)
  )
  insert into report_messages
    (report_id, sequence, is_from_target, is_reported, kind, text, created_at)
  select report.id, sequence, sender_id = new_target_id,
    excerpt.id is not distinct from message_id, kind, text, created_at
  from report, excerpt
  union all
  -- Before a match, the comment on a like is the only text that the target can have sent.
  select report.id, 0, true, false, 'text', comment_text, received_likes.created_at
  from report join received_likes on sender_id = target_id
  where comment_text is not null and not exists (select from excerpt)
$$;
grant execute on function insert_report to overlap_member;

-- While the case is open: the flagged message, the 10 before it and the 5 after it.
create function list_surrounding_messages(flagged_text_id uuid)
returns table (
  sequence integer, is_from_target boolean, is_reported boolean, kind message_kind, text text,
  created_at timestamptz
) language sql stable security definer set search_path = public, pg_temp as $$
  with history as (
    select message_texts.*, author_id, flagged_texts.created_at as flagged_at
    from flagged_texts
    join matches on matches.id = flagged_texts.match_id
    join message_texts on message_texts.match_id = matches.id
    where flagged_texts.id = flagged_text_id and state = 'pending'
      and (select current_user_id()) not in (first_user_id, second_user_id)
  ), excerpt as (
    (select * from history where created_at <= flagged_at order by sequence desc limit 11)
    union all
    (select * from history where created_at > flagged_at order by sequence limit 5)
  )
  -- One request stores a message and its flag, so they share a timestamp.
  select sequence, sender_id = author_id, sender_id = author_id and created_at = flagged_at,
    kind, text, created_at
  from excerpt
$$;
grant execute on function list_surrounding_messages to overlap_moderator;
