import { randomUUID } from 'node:crypto';
import type { LightMyRequestResponse } from 'fastify';
import { SMALL_JPEG, type TestMember } from '../factories.ts';

export function uploadPhoto(
  member: TestMember,
  content: Buffer = SMALL_JPEG,
  headers: Record<string, string> = {},
): Promise<LightMyRequestResponse> {
  return member.post('/v1/photos', content, {
    'content-type': 'image/jpeg',
    'idempotency-key': randomUUID(),
    ...headers,
  });
}

export async function listPhotoIds(member: TestMember): Promise<string[]> {
  const response = await member.get('/v1/photos');
  return response.json<{ photos: { id: string }[] }>().photos.map((photo) => photo.id);
}
