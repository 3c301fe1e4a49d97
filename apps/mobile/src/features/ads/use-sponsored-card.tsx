import type { ReactElement } from 'react';

interface SponsoredCardSlot {
  /** While it is defined, Discover displays it instead of the profile card and its buttons. */
  sponsoredCard: ReactElement | undefined;
  countSwipe: () => void;
}

export function useSponsoredCard(): SponsoredCardSlot {
  return { sponsoredCard: undefined, countSwipe: () => {} };
}
