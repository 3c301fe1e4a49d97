import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../api/api-context.ts';
import { hasErrorCode } from '../../api/api-error.ts';
import type { Confirmation } from '../../platform/dialogs.ts';
import { useServices } from '../../platform/services.ts';
import { useSession } from '../../session/session-context.ts';
import { useShowToast } from '../../ui/toast.tsx';

const DELETION_CONFIRMATION: Confirmation = {
  title: 'Delete your account?',
  message: "You'll lose your profile, matches, messages and journal. This can't be undone.",
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Asks first, requests the deletion, and clears the account's data from the phone. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { dialogs } = useServices();
  const { endSession } = useSession();
  const showToast = useShowToast();

  return useMutation({
    async mutationFn() {
      if (!(await dialogs.requestConfirmation(DELETION_CONFIRMATION))) {
        return;
      }
      try {
        await api.DELETE('/v1/me');
        showToast({ message: 'Your account is hidden and will be erased.' });
      } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated')) {
          throw error;
        }
        // The retry of a lost response gets this error, but so does a session revoked elsewhere.
        showToast({
          message:
            "You're signed out. To check that your account is being deleted, try signing in.",
        });
      }
      endSession('signed_out');
    },
  });
}
