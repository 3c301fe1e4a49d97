import { setTimeout } from 'node:timers/promises';
import type { Dependencies } from '../../../dependencies.ts';
import { findHiddenReason } from './eligibility.ts';
import { MemberStore } from './member-store.ts';
import { listAllKeys, listChangedKeys, listMemberAttributes } from './repository.ts';

const BATCH_SIZE = 1000;
const CONCURRENT_BATCH_COUNT = 3;
const RETRY_DELAY_MS = 500;

/** An in-process cache of the listed members. PostgreSQL remains the source of truth. */
export interface RankingIndex {
  /**
   * Resolves once the store holds every write committed before the call. It takes pool
   * connections, so a call from inside a transaction could exhaust the pool and deadlock.
   */
  synchronizeStore: () => Promise<MemberStore>;
  isLoaded: () => boolean;
  close: () => Promise<void>;
}

/** Starts the initial load in the background, and retries it until it succeeds. */
export function startRankingIndex({
  database,
  logger,
}: Pick<Dependencies, 'database' | 'logger'>): RankingIndex {
  const store = new MemberStore();
  const closeController = new AbortController();
  let snapshot: string | undefined;
  let latestRefresh: Promise<unknown> = Promise.resolve();
  let queuedRefresh: Promise<void> | undefined;

  async function reloadMembers(userKeys: number[]): Promise<void> {
    const members = await listMemberAttributes(database, userKeys);
    for (const userKey of userKeys) {
      store.removeMember(userKey);
    }
    for (const member of members) {
      if (!findHiddenReason(member)) {
        store.addMember(member);
      }
    }
  }

  async function refreshStore(): Promise<void> {
    const changes = await (snapshot ? listChangedKeys(database, snapshot) : listAllKeys(database));
    let offset = 0;
    async function reloadBatches(): Promise<void> {
      while (offset < changes.userKeys.length) {
        closeController.signal.throwIfAborted();
        const batchKeys = changes.userKeys.slice(offset, offset + BATCH_SIZE);
        offset += BATCH_SIZE;
        await reloadMembers(batchKeys);
      }
    }
    const workers = Array.from({ length: CONCURRENT_BATCH_COUNT }, reloadBatches);
    // A batch that outlived a failed refresh could overwrite the next refresh's newer rows.
    await Promise.allSettled(workers);
    await Promise.all(workers);
    snapshot = changes.snapshot;
  }

  // Callers share the queued refresh. The running one may predate a write that they must see.
  async function synchronizeStore(): Promise<MemberStore> {
    queuedRefresh ??= Promise.allSettled([latestRefresh]).then(() => {
      queuedRefresh = undefined;
      return refreshStore();
    });
    latestRefresh = queuedRefresh;
    await queuedRefresh;
    return store;
  }

  async function loadStore(): Promise<void> {
    while (!snapshot && !closeController.signal.aborted) {
      try {
        await synchronizeStore();
      } catch (error) {
        logger.warn({ error }, 'ranking index load was interrupted');
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  }

  const initialLoad = loadStore();
  return {
    synchronizeStore,
    isLoaded: () => snapshot !== undefined,
    async close() {
      closeController.abort();
      await initialLoad;
    },
  };
}
