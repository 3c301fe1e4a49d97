import { recordHeartbeat } from '../../src/jobs/heartbeat.ts';
import { createAccessFixture } from '../authorization/access-fixture.ts';
import { queryAsMember } from '../factories.ts';
import { sendSwipe } from '../features/discovery.ts';
import { getActiveSanctions, listCaseIds, requestPose } from '../features/moderation.ts';
import { sendCrashReport } from '../features/telemetry.ts';
import { startTestServer } from '../test-server.ts';
import { listDefinerFunctions, listPrivileges, listRelations, type Command } from './catalog.ts';
import { listPermittedRows, listRows } from './permitted-rows.ts';
import {
  DEFINER_FUNCTION_ROLES,
  RELATION_EXPECTATIONS,
  type RoleExpectation,
} from './relation-expectations.ts';

const RESTRICTED_ROLE_NAMES = ['member', 'moderator'] as const;

const server = await startTestServer({ isRateLimited: true });
afterAll(server.close);
const { pool } = server.dependencies;

const fixture = await createAccessFixture(server);
const { member, partner, moderator, blockedCaller, unrelatedCaller } = fixture;
await requestPose(partner);
await sendCrashReport(server);
await recordHeartbeat(pool, 'test-worker');
await sendSwipe(unrelatedCaller, member, 'pass');

// Under the moderator role, `member` is the target of cases and `partner` is their reporter.
const users = await server.database
  .selectFrom('users')
  .select(['id', 'authId'])
  .where('id', 'in', [member.id, partner.id, blockedCaller.id, moderator.id])
  .execute();

const relations = await listRelations(pool);
const tableNames = relations.filter(({ isTable }) => isTable).map(({ name }) => name);
const grants = await Promise.all(
  relations.flatMap(({ name }) =>
    RESTRICTED_ROLE_NAMES.map(async (roleName) => ({
      name,
      roleName,
      privileges: await listPrivileges(pool, roleName, name),
      expectation: RELATION_EXPECTATIONS[name]?.[roleName],
    })),
  ),
);
const tablePrivileges = grants
  .filter(({ name }) => tableNames.includes(name))
  .flatMap(({ privileges, ...grant }) => privileges.map((privilege) => ({ ...grant, privilege })));

function buildCondition(
  expectation: RoleExpectation | undefined,
  command: Command,
  userId: string,
) {
  const { rows = 'false', insertRows = rows, updateRows = rows } = expectation ?? {};
  const conditions = { select: rows, insert: insertRows, update: updateRows, delete: rows };
  return conditions[command].replaceAll(':user', `'${userId}'`);
}

test('every table and view has an expectation, and every expectation has one of them', () => {
  expect(Object.keys(RELATION_EXPECTATIONS).sort()).toEqual(relations.map(({ name }) => name));
});

test('every table has row security, and every view but received_likes is a security invoker', () => {
  const exemptRelations = relations.filter(({ appliesPolicies }) => !appliesPolicies);

  expect(exemptRelations.map(({ name }) => name)).toEqual(['received_likes']);
});

test.each(tableNames)('the fixture has a row in %s', async (tableName) => {
  expect(await listRows(pool, tableName)).not.toEqual([]);
});

test.each(grants)(
  'role $roleName has the expected privileges on $name',
  ({ privileges, expectation }) => {
    const descriptions = privileges.map(({ description }) => description);

    expect(descriptions.join(', ')).toBe(expectation?.privileges ?? '');
  },
);

test.each(tablePrivileges)(
  'role $roleName can $privilege.command exactly the expected rows of $name',
  async ({ name, roleName, privilege, expectation }) => {
    for (const { id, authId } of users) {
      const condition = buildCondition(expectation, privilege.command, id);

      const permittedRows = await listPermittedRows(pool, { roleName, authId }, name, privilege);

      expect(permittedRows).toEqual(await listRows(pool, name, condition));
    }
  },
);

test.each(
  tablePrivileges.filter(
    ({ name, roleName, privilege }) =>
      roleName === 'member' && privilege.command === 'select' && name !== 'ads',
  ),
)('role member selects no row of $name without a subject', async ({ name, privilege }) => {
  const subject = { roleName: 'member', authId: '' } as const;

  expect(await listPermittedRows(pool, subject, name, privilege)).toEqual([]);
});

test("received_likes holds the subject's received likes, and no pass", async () => {
  const likers = [fixture.liker, partner, blockedCaller, fixture.bannedCaller];

  const rows = await queryAsMember(server, member, 'select sender_id as id from received_likes');

  expect(new Set(rows)).toEqual(new Set(likers.map(({ id }) => ({ id }))));
});

test('exactly the expected roles can execute each SECURITY DEFINER function', async () => {
  const functions = await listDefinerFunctions(pool);

  const roleEntries = functions.map(({ name, roleNames }) => [name, roleNames]);

  expect(roleEntries).toEqual(Object.entries(DEFINER_FUNCTION_ROLES));
});

test('every SECURITY DEFINER function has a fixed search_path that ends in pg_temp', async () => {
  const functions = await listDefinerFunctions(pool);

  const unsafeFunctions = functions.filter(
    ({ settings }) => !settings.includes('search_path=public, pg_temp'),
  );

  expect(unsafeFunctions).toEqual([]);
});

test.each([
  { reason: 'verified', targetName: 'themselves', target: member },
  { reason: 'message_flagged', targetName: 'a match', target: partner },
  { reason: 'date_met', targetName: 'an unrelated member', target: unrelatedCaller },
])('a member cannot apply trust reason $reason to $targetName', async ({ reason, target }) => {
  const statement = `select apply_trust_adjustment('${target.id}', '${reason}', gen_random_uuid(), 5, null, now())`;

  await expect(queryAsMember(server, member, statement)).rejects.toThrow('is not permitted');
});

test("a member cannot acknowledge another member's warning", async () => {
  await queryAsMember(server, member, `select acknowledge_warning('${fixture.warningId}', now())`);

  expect((await getActiveSanctions(fixture.blockedMember)).warning).not.toBeNull();
});

test("a member cannot register a push token for another member's session", async () => {
  const statement = `select register_push_token('${fixture.sessionId}', 'ios', 'other-token')`;

  await queryAsMember(server, partner, statement);

  expect(await listRows(pool, 'push_tokens', "token = 'other-token'")).toEqual([]);
});

test.each([
  { description: 'is open to an uninvolved moderator', subject: moderator, hasMessages: true },
  { description: 'is closed to a moderator in that chat', subject: partner, hasMessages: false },
])('the context of a flagged message $description', async ({ subject, hasMessages }) => {
  const [flaggedTextId] = await listCaseIds(moderator, 'flagged_text');
  const statement = `select text from list_surrounding_messages('${flaggedTextId}')`;

  const messages = await queryAsMember(server, subject, statement, 'overlap_moderator');

  expect(messages.length > 0).toBe(hasMessages);
});
