import { createContext } from 'react';
import type { AccountStorage } from '../storage/account-storage.ts';
import { useRequiredContext } from '../use-required-context.ts';

export interface Credentials {
  userId: string;
  token: string;
}

/** `expired` keeps the outbox and drafts for the account's next sign-in. */
export type SessionEndReason = 'expired' | 'signed_out';

export interface Session extends Credentials {
  storage: AccountStorage;
  /** Ends the session on this phone only. */
  endSession: (reason: SessionEndReason) => void;
}

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
