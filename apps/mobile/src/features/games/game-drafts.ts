import type { AccountStorage } from '../../storage/account-storage.ts';

export function getGameDraftPrefix(matchId: string): string {
  return `game/${matchId}/`;
}

/** For an ended match, whose drafts can never be sent. */
export function discardGameDrafts(storage: AccountStorage, matchId: string): void {
  for (const name of storage.listNames('unsent', getGameDraftPrefix(matchId))) {
    storage.removeValue({ area: 'unsent', name });
  }
}
