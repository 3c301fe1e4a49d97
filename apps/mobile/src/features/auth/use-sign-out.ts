import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../api/api-context.ts';
import { hasErrorCode } from '../../api/api-error.ts';
import type { Confirmation } from '../../platform/dialogs.ts';
import { useServices } from '../../platform/services.ts';
import { useSession } from '../../session/session-context.ts';

const UNREVOKED_SESSION_CONFIRMATION: Confirmation = {
  title: "We can't reach the server",
  message:
    'You can still sign out and clear this phone. It may keep getting notifications until you remove it from your signed-in devices.',
  confirmLabel: 'Sign out anyway',
  isDestructive: true,
};

/** Asks first, revokes the session, and clears the account's data from the phone. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { dialogs } = useServices();
  const { storage, endSession } = useSession();

  const revokeSession = (): Promise<boolean> =>
    api.DELETE('/v1/auth/sessions/current').then(
      () => true,
      (error: unknown) => hasErrorCode(error, 'unauthenticated'),
    );

  return useMutation({
    async mutationFn() {
      const hasUnsentData = storage.listNames('unsent').length > 0;
      const isConfirmed = await dialogs.requestConfirmation({
        title: 'Sign out?',
        message: hasUnsentData
          ? "You have messages or drafts that haven't been sent. Signing out deletes them."
          : 'You can sign back in any time with a new code.',
        confirmLabel: 'Sign out',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      if (
        (await revokeSession()) ||
        (await dialogs.requestConfirmation(UNREVOKED_SESSION_CONFIRMATION))
      ) {
        endSession('signed_out');
      }
    },
  });
}
