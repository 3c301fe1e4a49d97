/** What one role may do with one table or view. In each SQL condition, `:user` is the subject's id. */
export interface RoleExpectation {
  privileges: string;
  /** The rows that the role can select and, given the privilege, insert, update and delete. */
  rows: string;
  insertRows?: string;
  updateRows?: string;
}

/** An omitted role has no privilege. */
interface RelationExpectation {
  member?: RoleExpectation;
  moderator?: RoleExpectation;
}

const ALL_ROWS = 'true';
const OWN_ROWS = 'user_id = :user';
const MATCH_IDS = '(select match_id from match_members where user_id = :user)';
const ACTIVE_MATCH_IDS =
  '(select match_id from match_members where user_id = :user and match_ended_at is null)';
const ACTIVE_MATCH_ROWS = `match_id in ${ACTIVE_MATCH_IDS}`;
const ACTIVE_DATE_PLAN_ROWS = `date_plan_id in (select id from date_plans where ${ACTIVE_MATCH_ROWS})`;
const UNINVOLVED_REPORT_ROWS = ':user not in (reporter_id, target_id)';

function buildOwnerExpectation(privileges: string): RelationExpectation {
  return { member: { privileges, rows: OWN_ROWS } };
}

const OWNER_EDITABLE = buildOwnerExpectation('select, insert, update');
const MODERATED_CHAPTER = {
  ...OWNER_EDITABLE,
  moderator: { privileges: 'select', rows: ALL_ROWS },
};

/** A new table or view needs an entry here, and a row in docs/database-access.md. */
export const RELATION_EXPECTATIONS: Record<string, RelationExpectation> = {
  ad_impressions: buildOwnerExpectation('select, insert, update (is_tapped)'),
  ad_reports: buildOwnerExpectation('select, insert'),
  ads: { member: { privileges: 'select', rows: ALL_ROWS } },
  analytics_events: buildOwnerExpectation('select, insert'),
  appeals: {
    member: {
      privileges: 'select, insert (ban_id, text, created_at)',
      rows: 'ban_id in (select id from sanctions where user_id = :user)',
    },
    moderator: {
      privileges: 'select, update (rejection_reason)',
      rows: 'ban_id in (select id from sanctions where user_id <> :user)',
    },
  },
  banned_identifiers: {},
  blocks: { member: { privileges: 'select, insert, delete', rows: 'blocker_id = :user' } },
  crash_reports: {},
  daily_like_counts: OWNER_EDITABLE,
  date_plans: {
    member: {
      privileges:
        'select, insert, update (proposer_id, recipient_id, slots, chosen_slot, state, revision)',
      rows: ACTIVE_MATCH_ROWS,
    },
  },
  discovery_filters: buildOwnerExpectation('select, insert, update (filters)'),
  entitlements: buildOwnerExpectation('select, update (boost_expires_at)'),
  flagged_texts: {
    member: {
      privileges:
        'select, insert (author_id, source, source_key, match_id, text, categories, is_urgent, created_at)',
      rows: 'author_id = :user',
    },
    moderator: {
      privileges: 'select, update (state)',
      rows: `author_id <> :user and (match_id in ${MATCH_IDS}) is not true`,
    },
  },
  game_sessions: {
    member: { privileges: 'select, insert, update (answers, state)', rows: ACTIVE_MATCH_ROWS },
  },
  hidden_contacts: buildOwnerExpectation('select, insert, update (label), delete'),
  identifiers: buildOwnerExpectation('select'),
  journal_notes: {
    member: {
      privileges: 'select, insert, update (title, body, updated_at), delete',
      rows: 'owner_id = :user',
    },
  },
  match_members: {
    member: {
      privileges: 'select, insert, update (read_sequence, unread_count, last_activity_at)',
      rows: `match_id in ${MATCH_IDS}`,
    },
  },
  matches: {
    member: {
      privileges: 'select, insert, update (last_sequence, ended_at, end_reason)',
      rows: `id in ${MATCH_IDS}`,
    },
    moderator: { privileges: 'select, update (ended_at, end_reason)', rows: ALL_ROWS },
  },
  meeting_answers: {
    member: {
      privileges: 'select, insert',
      rows: `${ACTIVE_DATE_PLAN_ROWS} and (${OWN_ROWS} or has_met)`,
      insertRows: `${ACTIVE_DATE_PLAN_ROWS} and ${OWN_ROWS}`,
    },
  },
  member_changes: {},
  member_exclusions: {},
  member_records: {},
  message_texts: {},
  messages: {
    member: {
      privileges: 'select, insert, update (change_sequence)',
      rows: ACTIVE_MATCH_ROWS,
      // The member who completes a match also posts the partner's like comment.
      insertRows: `${ACTIVE_MATCH_ROWS} and (sender_id = :user or quoted_text is not null)`,
    },
  },
  moderation_decisions: {
    moderator: {
      privileges: 'select, insert',
      rows: 'target_id <> :user and case_id not in (select id from reports where reporter_id = :user)',
      insertRows: 'moderator_id = :user',
    },
  },
  notification_preferences: OWNER_EDITABLE,
  notifications: {
    member: {
      privileges: 'select, insert, update (is_read)',
      rows: `${OWN_ROWS} and (match_id is null or ${ACTIVE_MATCH_ROWS})`,
      insertRows: `${OWN_ROWS} or user_id in (select partner_id from match_members where user_id = :user)`,
    },
    moderator: { privileges: 'insert', rows: ALL_ROWS },
  },
  photos: {
    ...buildOwnerExpectation(
      'select, insert (id, user_id, idempotency_key, position, created_at), update (position), delete',
    ),
    moderator: { privileges: 'select, update (state), delete', rows: ALL_ROWS },
  },
  profile_descriptions: MODERATED_CHAPTER,
  profile_lifestyles: OWNER_EDITABLE,
  profile_preferences: OWNER_EDITABLE,
  profile_values: OWNER_EDITABLE,
  profiles: MODERATED_CHAPTER,
  push_tokens: {},
  rate_limits: {},
  // The view itself selects the subject's rows.
  received_likes: { member: { privileges: 'select', rows: ALL_ROWS } },
  report_messages: {
    moderator: {
      privileges: 'select',
      rows: `report_id in (select id from reports where state = 'open' and ${UNINVOLVED_REPORT_ROWS})`,
    },
  },
  report_strikes: {
    moderator: { privileges: 'select, insert, delete', rows: 'target_id <> :user' },
  },
  reports: {
    member: { privileges: 'select', rows: 'reporter_id = :user' },
    moderator: { privileges: 'select, update (state)', rows: UNINVOLVED_REPORT_ROWS },
  },
  sanctions: {
    ...buildOwnerExpectation('select'),
    moderator: { privileges: 'select, insert, update (ended_at)', rows: 'user_id <> :user' },
  },
  sessions: buildOwnerExpectation('select, delete'),
  sign_in_codes: {},
  store_subscriptions: {},
  swipes: {
    member: {
      privileges:
        'select, insert, update (kind, comment_text, quoted_text, is_comment_flagged, created_at), delete',
      rows: 'swiper_key = (select user_key from users where id = :user)',
    },
  },
  trust_adjustments: buildOwnerExpectation('select'),
  users: {
    member: { privileges: 'select, update (time_zone)', rows: 'id = :user' },
    moderator: { privileges: 'select, update (status, is_verified)', rows: ALL_ROWS },
  },
  verifications: {
    member: {
      privileges:
        'select, insert (user_id, pose, created_at), update (state, compared_photo_ids, submitted_at)',
      rows: OWN_ROWS,
      updateRows: `${OWN_ROWS} and state = 'awaiting_selfie'`,
    },
    moderator: { privileges: 'select, update (state, rejection_reason)', rows: 'user_id <> :user' },
  },
  worker_heartbeats: {},
};

/** The roles that may execute each SECURITY DEFINER function. A trigger function has none. */
export const DEFINER_FUNCTION_ROLES: Record<string, string[]> = {
  acknowledge_warning: ['member'],
  add_trust_points: [],
  apply_trust_adjustment: ['member', 'moderator', 'system'],
  copy_match_end: [],
  current_user_id: ['member', 'moderator', 'system'],
  delete_received_blocks: [],
  delete_referencing_jobs: ['system'],
  enqueue_device_jobs: ['member', 'moderator', 'system'],
  enqueue_job: ['member', 'moderator', 'system'],
  find_user_key: ['member', 'system'],
  get_member_relations: ['member'],
  insert_report: ['member'],
  is_case_participant: ['moderator'],
  lapse_verification: [],
  list_member_records: ['member'],
  list_member_summaries: ['member', 'moderator', 'system'],
  list_surrounding_messages: ['moderator'],
  lock_matchable_pair: ['member'],
  record_member_change: [],
  register_push_token: ['member'],
  remove_profile_text: ['moderator'],
  update_banned_identifiers: [],
};
