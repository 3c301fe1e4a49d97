import { randomUUID } from 'node:crypto';
import { createMember } from '../../../test/factories.ts';
import { listPhotoIds, uploadPhoto } from '../../../test/features/photos.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { runTransaction, type TransactionContext } from '../../database/transaction.ts';
import { approvePhoto, rejectPhoto } from './review-service.ts';

const server = await setUpTestServer();

function runAsModerator(operation: (context: TransactionContext) => Promise<unknown>) {
  return runTransaction(server.dependencies, { role: 'overlap_moderator', authId: '' }, operation);
}

test('rejection deletes the row and the file', async () => {
  const member = await createMember(server, { photoStates: [] });
  const photo = (await uploadPhoto(member)).json();

  await runAsModerator((context) => rejectPhoto(context, photo.id, 'No face is visible.'));
  await server.runDueJobs();

  expect(await listPhotoIds(member)).toEqual([]);
  expect((await server.anonymous.get(photo.url)).statusCode).toBe(404);
});

test('approving a missing photo throws not_found', async () => {
  const approval = runAsModerator((context) => approvePhoto(context, randomUUID()));

  await expect(approval).rejects.toMatchObject({ code: 'not_found' });
});
