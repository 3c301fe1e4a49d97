import { useRef, useState, type ReactElement } from 'react';
import { useAppConfig } from '../../api/use-app-config.ts';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { useNextAd, type Ad } from './ad-queries.ts';
import { SponsoredCard } from './sponsored-card.tsx';

interface SponsoredCardSlot {
  /** While it is defined, Discover displays it instead of the profile card and its buttons. */
  sponsoredCard: ReactElement | undefined;
  countSwipe: () => void;
}

export function useSponsoredCard(): SponsoredCardSlot {
  const { isPremium } = useCurrentUser();
  const adFrequency = useAppConfig().data?.adFrequency;
  const nextAdQuery = useNextAd();
  const swipeCount = useRef(0);
  const [displayedAd, setDisplayedAd] = useState<Ad>();

  function countSwipe(): void {
    swipeCount.current += 1;
    if (!isPremium && adFrequency && swipeCount.current % adFrequency === 0) {
      // An ad that has not loaded is skipped: appearing late, it could take a tap meant for a card.
      setDisplayedAd(nextAdQuery.data?.ad ?? undefined);
    }
  }

  const sponsoredCard =
    displayedAd && !isPremium ? (
      <SponsoredCard
        key={displayedAd.id}
        ad={displayedAd}
        onDismiss={() => setDisplayedAd(undefined)}
      />
    ) : undefined;
  return { sponsoredCard, countSwipe };
}
