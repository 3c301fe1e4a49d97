import { readBody, type ApiClient } from '../../../api/api-client.ts';
import { hasErrorCode } from '../../../api/api-error.ts';
import type { Message } from './conversation.ts';
import type { Outbox, OutboxEntry } from './outbox.ts';
import { isRetryableError } from './retryable-error.ts';

interface OutboxSenderOptions {
  api: ApiClient;
  outbox: Outbox;
  onSent: (message: Message) => void;
  onFailed: (entry: OutboxEntry) => void;
}

/** Resolves to false if the entry remains queued. */
async function sendEntry(options: OutboxSenderOptions, entry: OutboxEntry): Promise<boolean> {
  const { api, outbox, onSent, onFailed } = options;
  const { matchId, clientId, body, isWarningConfirmed } = entry;
  try {
    const message = await readBody(
      api.POST('/v1/matches/{matchId}/messages', {
        params: { path: { matchId } },
        body: { clientId, body, isWarningConfirmed },
      }),
    );
    onSent(message);
    outbox.removeEntry(clientId);
  } catch (error) {
    if (isRetryableError(error)) {
      return false;
    }
    if (hasErrorCode(error, 'warning_confirmation_required')) {
      const hasImmediatePenalty = error.details.hasImmediatePenalty === true;
      outbox.updateEntry(clientId, { state: 'flagged', hasImmediatePenalty });
    } else {
      outbox.updateEntry(clientId, { state: 'failed' });
      onFailed(entry);
    }
  }
  return true;
}

/** Returns the function that sends the queued entries one at a time, in order. */
export function createOutboxSender(options: OutboxSenderOptions): () => Promise<void> {
  let isDraining = false;

  return async function drainOutbox() {
    if (isDraining) {
      return;
    }
    isDraining = true;
    // An entry that remains queued holds up the later entries of its own match only.
    const deferredMatchIds = new Set<string>();
    const findNextEntry = (): OutboxEntry | undefined =>
      options.outbox.store
        .getState()
        .entries.find(({ state, matchId }) => state === 'queued' && !deferredMatchIds.has(matchId));
    try {
      for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
        if (!(await sendEntry(options, entry))) {
          deferredMatchIds.add(entry.matchId);
        }
      }
    } finally {
      isDraining = false;
    }
  };
}
