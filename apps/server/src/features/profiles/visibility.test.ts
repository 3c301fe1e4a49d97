import { createMember } from '../../../test/factories.ts';
import { sendChapter } from '../../../test/features/profiles.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

test('changes only the setting in the request', async () => {
  const member = await createMember(server, { isDiscoverable: false });

  const response = await member.patch('/v1/me/visibility', { isIncognito: true });

  expect(response.json()).toMatchObject({ isDiscoverable: false, isIncognito: true });
});

test('editing the basics chapter keeps the visibility settings', async () => {
  const member = await createMember(server, { isDiscoverable: false, isIncognito: true });

  const response = await sendChapter(member, 'basics');

  expect(response.json()).toMatchObject({ isDiscoverable: false, isIncognito: true });
});

test('rejects a request without a setting', async () => {
  const member = await createMember(server);

  expect((await member.patch('/v1/me/visibility', { incognito: true })).statusCode).toBe(400);
});

test('rejects a change before the first chapter', async () => {
  const member = await createMember(server, { onboardingStep: 0 });

  const response = await member.patch('/v1/me/visibility', { isIncognito: true });

  expect([response.statusCode, response.json().code]).toEqual([409, 'earlier_chapter_incomplete']);
});
