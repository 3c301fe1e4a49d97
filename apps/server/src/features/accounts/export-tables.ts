import { sql } from 'kysely';
import type { DB } from '../../database/schema.generated.ts';
import { MATCH_TABLE_READERS } from './export-match-tables.ts';
import { createRowReader, type RowReader } from './export-reader.ts';

type TableName = keyof DB;

interface OwnedTable<Column> {
  /** Defaults to `userId`. */
  ownerColumn?: Column;
  /** Omitted if a member has at most one row. */
  keyColumns?: Column[];
  /** An allowlist. No credential and no other member's id is exported. */
  columns: Column[];
}

const OWNED_TABLES: { [Table in TableName]?: OwnedTable<keyof DB[Table]> } = {
  users: {
    ownerColumn: 'id',
    columns: [
      'id',
      'role',
      'status',
      'isVerified',
      'trustScore',
      'timeZone',
      'termsAcceptedAt',
      'lastActiveAt',
      'createdAt',
    ],
  },
  identifiers: { keyColumns: ['kind'], columns: ['kind', 'value'] },
  sessions: { keyColumns: ['createdAt', 'id'], columns: ['deviceName', 'createdAt', 'lastUsedAt'] },
  profiles: {
    columns: [
      'name',
      'birthdate',
      'gender',
      'genderDescription',
      'orientation',
      'isOrientationVisible',
      'onboardingStep',
      'isDiscoverable',
      'isIncognito',
    ],
  },
  profileDescriptions: { columns: ['bio', 'prompts', 'interests'] },
  profileLifestyles: {
    columns: ['drinking', 'smoking', 'activity', 'socialEnergy', 'childrenPreference'],
  },
  profileValues: { columns: ['valueRanking', 'topValues'] },
  profilePreferences: {
    columns: [
      'goals',
      'isSocialProtectionDiscoverable',
      'seeking',
      'minAge',
      'maxAge',
      'maxDistanceKm',
      'cityId',
    ],
  },
  photos: { keyColumns: ['position', 'id'], columns: ['id', 'position', 'state', 'createdAt'] },
  discoveryFilters: { columns: ['filters'] },
  dailyLikeCounts: { columns: ['localDate', 'likeCount', 'superLikeCount'] },
  hiddenContacts: {
    keyColumns: ['createdAt', 'id'],
    columns: ['kind', 'hint', 'label', 'createdAt'],
  },
  blocks: {
    ownerColumn: 'blockerId',
    keyColumns: ['createdAt', 'blockedId'],
    columns: ['blockedName', 'createdAt'],
  },
  journalNotes: {
    ownerColumn: 'ownerId',
    keyColumns: ['createdAt', 'id'],
    columns: ['matchId', 'title', 'body', 'createdAt', 'updatedAt'],
  },
  meetingAnswers: { keyColumns: ['datePlanId'], columns: ['datePlanId', 'hasMet', 'createdAt'] },
  notifications: {
    keyColumns: ['createdAt', 'id'],
    columns: ['type', 'reason', 'isRead', 'createdAt'],
  },
  notificationPreferences: {
    columns: [
      'isMatchPushEnabled',
      'isMessagePushEnabled',
      'isDatePushEnabled',
      'isAccountPushEnabled',
      'isPreviewEnabled',
    ],
  },
  trustAdjustments: { keyColumns: ['createdAt', 'id'], columns: ['reason', 'points', 'createdAt'] },
  verifications: {
    keyColumns: ['createdAt', 'id'],
    columns: ['id', 'pose', 'state', 'rejectionReason', 'createdAt', 'submittedAt'],
  },
  flaggedTexts: {
    ownerColumn: 'authorId',
    keyColumns: ['source', 'sourceKey'],
    columns: ['source', 'text', 'categories', 'state', 'createdAt'],
  },
  // `state` would disclose whether the reported member was sanctioned.
  reports: {
    ownerColumn: 'reporterId',
    keyColumns: ['clientId'],
    columns: ['reason', 'note', 'createdAt'],
  },
  sanctions: {
    keyColumns: ['createdAt', 'id'],
    columns: ['id', 'kind', 'reason', 'createdAt', 'endedAt'],
  },
  entitlements: {
    columns: ['plan', 'storePlatform', 'state', 'willRenew', 'premiumExpiresAt', 'boostExpiresAt'],
  },
  storeSubscriptions: {
    keyColumns: ['id'],
    columns: ['plan', 'storePlatform', 'state', 'willRenew', 'accessExpiresAt', 'observedAt'],
  },
  adImpressions: {
    keyColumns: ['adId', 'createdAt', 'idempotencyKey'],
    columns: ['adId', 'isTapped', 'createdAt'],
  },
  adReports: { keyColumns: ['adId'], columns: ['adId', 'reason', 'createdAt'] },
  analyticsEvents: {
    keyColumns: ['name', 'chapterNumber'],
    columns: ['name', 'chapterNumber', 'createdAt'],
  },
};

function createOwnedTableReader(
  tableName: string,
  { ownerColumn = 'userId', keyColumns = [ownerColumn], columns }: OwnedTable<string>,
): RowReader {
  return createRowReader(keyColumns, (transaction, { userId }) =>
    transaction
      .selectFrom(sql.table(tableName).as('ownedTable'))
      .select(columns.map((column) => sql.ref(column).as(column)))
      .where(sql.ref(ownerColumn), '=', userId),
  );
}

/** The sections of the export, by table name. They run under the system role. */
export const TABLE_READERS: Record<string, RowReader> = {
  ...Object.fromEntries(
    Object.entries(OWNED_TABLES).map(([name, table]) => [
      name,
      createOwnedTableReader(name, table),
    ]),
  ),
  appeals: createRowReader(['banId'], (transaction, { userId }) =>
    transaction
      .selectFrom('appeals')
      .innerJoin('sanctions', 'sanctions.id', 'banId')
      .select(['banId', 'text', 'rejectionReason', 'appeals.createdAt'])
      .where('userId', '=', userId),
  ),
  pushTokens: createRowReader(['sessionId'], (transaction, { userId }) =>
    transaction
      .selectFrom('pushTokens')
      .innerJoin('sessions', 'sessions.id', 'sessionId')
      .select(['deviceName', 'platform'])
      .where('userId', '=', userId),
  ),
  swipes: createRowReader(['targetKey'], (transaction, { userKey }) =>
    transaction
      .selectFrom('swipes')
      .select(['kind', 'commentText', 'createdAt'])
      .where('swiperKey', '=', userKey),
  ),
  ...MATCH_TABLE_READERS,
};
