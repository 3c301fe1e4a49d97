import { TRUST_RULES } from '@overlap/domain';
import { hasErrorCode } from '../../api/api-error.ts';
import type { Confirmation } from '../../platform/dialogs.ts';
import { useServices } from '../../platform/services.ts';

const PENALTY_POINTS = -TRUST_RULES.message_flagged.points;

export function buildRespectWarning(hasImmediatePenalty: boolean): Confirmation {
  const cost = hasImmediatePenalty
    ? `Sending it costs ${PENALTY_POINTS} trust points, and a moderator will read it.`
    : `If you send it, a moderator will read it, and it could cost ${PENALTY_POINTS} trust points.`;
  return {
    title: 'Be respectful',
    message: `This could come across as hurtful or unsafe. ${cost}`,
    cancelLabel: 'Edit',
    confirmLabel: 'Send anyway',
    isDestructive: true,
  };
}

type SendScreenedRequest = <Result>(
  sendRequest: (isWarningConfirmed: boolean) => Promise<Result>,
) => Promise<Result | undefined>;

/**
 * The returned function sends a request that carries free text. If the server flags the text, it
 * displays the warning and then sends again, or resolves to undefined when the member edits.
 */
export function useScreenedRequest(): SendScreenedRequest {
  const { dialogs } = useServices();
  return async (sendRequest) => {
    try {
      return await sendRequest(false);
    } catch (error) {
      if (!hasErrorCode(error, 'warning_confirmation_required')) {
        throw error;
      }
      const warning = buildRespectWarning(error.details.hasImmediatePenalty === true);
      return (await dialogs.requestConfirmation(warning)) ? sendRequest(true) : undefined;
    }
  };
}
