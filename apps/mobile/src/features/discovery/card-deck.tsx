import type { SwipeKind } from '@overlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../api/api-context.ts';
import { layoutStyles } from '../../ui/layout.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Text } from '../../ui/text.tsx';
import { useSponsoredCard } from '../ads/use-sponsored-card.tsx';
import { EmptyDeck } from './empty-deck.tsx';
import { describeAllowance, isLimitReached } from './like-allowance.ts';
import { OfflineCards } from './offline-cards.tsx';
import { PhotoPrefetcher } from './photo-prefetcher.tsx';
import { ProfileCard } from './profile-card.tsx';
import { CardSwipeButtons } from './swipe-buttons.tsx';
import { excludeSwiped, useSwipeHistory } from './swipe-history.ts';
import { SwipeableCard } from './swipeable-card.tsx';
import { useCards, type DiscoveryCards } from './use-cards.ts';
import { useSwipe, useUndoPass } from './use-swipe.ts';

interface LoadedDeckProps {
  data: DiscoveryCards;
  emptyState: ReactElement;
}

function LoadedDeck({ data, emptyState }: LoadedDeckProps): ReactElement {
  const isOffline = useIsOffline();
  const history = useSwipeHistory();
  const swipe = useSwipe();
  const undoPass = useUndoPass();
  const { sponsoredCard, countSwipe } = useSponsoredCard();
  const cards = excludeSwiped(data.cards, history);
  const [topCard, nextCard] = cards;
  const [lastSwipe] = history;
  const allowanceText = describeAllowance(data.allowance);

  const swipeTopCard = (kind: SwipeKind): void => {
    if (!topCard) {
      return;
    }
    swipe.mutate({ profile: topCard, kind });
    // Counting at the response instead would put an ad under a finger aimed at the next card.
    if (!isLimitReached(data.allowance, kind)) {
      countSwipe();
    }
  };

  if (isOffline && topCard) {
    return <OfflineCards cards={cards} viewer={data.viewer} />;
  }
  // The last swiped card stays mounted, so that it can leave and an undo can bring it back.
  const stackedCards = [nextCard, topCard, lastSwipe?.profile].filter((card) => card !== undefined);
  return (
    sponsoredCard ?? (
      <>
        <View style={layoutStyles.fill}>
          {topCard ? <PhotoPrefetcher cards={cards} /> : emptyState}
          {stackedCards.map((card) => (
            <SwipeableCard
              key={card.id}
              exitKind={card === lastSwipe?.profile ? lastSwipe.kind : undefined}
              isTopCard={card === topCard}
              onSwipe={card === topCard ? swipeTopCard : undefined}
            >
              <ProfileCard profile={card} viewer={data.viewer} />
            </SwipeableCard>
          ))}
        </View>
        <CardSwipeButtons
          isDisabled={!topCard || undoPass.isPending}
          onSwipe={swipeTopCard}
          canUndo={lastSwipe?.kind === 'pass' && !undoPass.isPending}
          onUndo={() => lastSwipe && undoPass.mutate(lastSwipe.profile)}
        />
        {allowanceText && (
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
            {allowanceText}
          </Text>
        )}
      </>
    )
  );
}

export function CardDeck(): ReactElement {
  const query = useCards();
  return (
    <QueryContent query={query}>
      {(data) => <LoadedDeck data={data} emptyState={<EmptyDeck query={query} />} />}
    </QueryContent>
  );
}
