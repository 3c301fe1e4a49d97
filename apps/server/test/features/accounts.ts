import { DAY_MS, PURGE_DELAY_DAY_COUNT } from '@overlap/domain';
import type { UserStatus } from '../../src/database/schema.generated.ts';
import { getUserDirectoryKey } from '../../src/features/photos/index.ts';
import { createHttpClient, type HttpClient } from '../http-client.ts';
import type { TestServer } from '../test-server.ts';

/** Requests a code for the normalized `identifier`, and returns it. */
export async function requestCode(server: TestServer, identifier: string) {
  await server.anonymous.post('/v1/auth/codes', { identifier });
  return server.codeSender.getCode(identifier);
}

export async function sendSignIn(server: TestServer, identifier: string, deviceName?: string) {
  const code = await requestCode(server, identifier);
  return server.anonymous.post('/v1/auth/sessions', { identifier, code, deviceName });
}

/** Signs in with a code, and returns the client of the new session. */
export async function signInDevice(server: TestServer, identifier: string, deviceName?: string) {
  const response = await sendSignIn(server, identifier, deviceName);
  const { userId, token } = response.json<{ userId: string; token: string }>();
  return { id: userId, identifier, token, ...createHttpClient(server.app, token) };
}

export async function addIdentifier(server: TestServer, member: HttpClient, identifier: string) {
  const code = await requestCode(server, identifier);
  return member.post('/v1/me/identifiers', { identifier, code });
}

export async function getSessionId(member: HttpClient): Promise<string> {
  const { items } = (await member.get('/v1/auth/sessions')).json();
  return items.find((session: { isCurrent: boolean }) => session.isCurrent).id;
}

/** Moves the clock forward, and runs the jobs that become due. */
export async function advanceDays(server: TestServer, dayCount: number) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await server.runDueJobs();
}

export async function deleteAndPurgeAccount(server: TestServer, member: HttpClient) {
  await member.delete('/v1/me');
  await advanceDays(server, PURGE_DELAY_DAY_COUNT);
}

/** Resolves to undefined once the member is purged. */
export async function findUserStatus(server: TestServer, member: { id: string }) {
  const user = await server.database
    .selectFrom('users')
    .select('status')
    .where('id', '=', member.id)
    .executeTakeFirst();
  return user?.status;
}

export function listMemberFileKeys(server: TestServer, member: { id: string }) {
  return server.dependencies.providers.fileStorage.listFileKeys(getUserDirectoryKey(member.id));
}

export async function createExportUrl(member: HttpClient): Promise<string> {
  return (await member.post('/v1/me/export-link')).json().url;
}

export async function downloadExport(server: TestServer, member: HttpClient) {
  return server.anonymous.get(await createExportUrl(member));
}

export function buildWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export async function getCurrentUser(member: HttpClient) {
  const response = await member.get('/v1/me');
  return response.json<{ status: string; trustScore: number; isVerified: boolean }>();
}

export async function deleteUserRow(server: TestServer, member: { id: string }) {
  await server.database.deleteFrom('users').where('id', '=', member.id).execute();
}

export async function setUserStatus(
  server: TestServer,
  member: { id: string },
  status: UserStatus,
) {
  await server.database.updateTable('users').set({ status }).where('id', '=', member.id).execute();
}
