import type { SwipeKind } from '@overlap/domain';
import type { AcceptanceServer } from '../harness/acceptance-server.ts';

export function sendSwipeByApi(
  server: AcceptanceServer,
  sender: { token: string },
  recipient: { id: string },
  kind: SwipeKind,
) {
  return server
    .createApiClient(sender)
    .PUT('/v1/swipes/{userId}', { params: { path: { userId: recipient.id } }, body: { kind } });
}
