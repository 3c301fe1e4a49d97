import type { SwipeKind } from '@overlap/domain';
import { useMutation } from '@tanstack/react-query';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../api/api-context.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { layoutStyles } from '../../ui/layout.tsx';
import { useSponsoredCard } from '../ads/use-sponsored-card.tsx';
import { OfflineCards } from './offline-cards.tsx';
import { PhotoPrefetcher } from './photo-prefetcher.tsx';
import { ProfileCard } from './profile-card.tsx';
import { CardSwipeButtons } from './swipe-buttons.tsx';
import { excludeSwiped, useSwipeHistory } from './swipe-history.ts';
import { SwipeableCard } from './swipeable-card.tsx';
import type { DiscoveryCards } from './use-cards.ts';
import { useSwipe, useUndoPass } from './use-swipe.ts';

interface CardDeckProps {
  data: DiscoveryCards;
  refetchCards: () => Promise<unknown>;
}

function EmptyDeck({ refetchCards }: Pick<CardDeckProps, 'refetchCards'>): ReactElement {
  const navigation = useRootNavigation();
  const refresh = useMutation({ mutationFn: refetchCards });
  return (
    <ScrollView
      contentContainerStyle={styles.empty}
      refreshControl={
        <RefreshControl refreshing={refresh.isPending} onRefresh={() => refresh.mutate()} />
      }
    >
      <EmptyState
        icon={Compass}
        title="No one new nearby — widen your filters."
        action={{ label: 'Change filters', onPress: () => navigation.navigate('Filters') }}
      />
    </ScrollView>
  );
}

export function CardDeck({ data, refetchCards }: CardDeckProps): ReactElement {
  const isOffline = useIsOffline();
  const history = useSwipeHistory();
  const swipe = useSwipe();
  const undoPass = useUndoPass();
  const { sponsoredCard, countSwipe } = useSponsoredCard();
  const cards = excludeSwiped(data.cards, history);
  const [topCard, nextCard] = cards;
  const [lastSwipe] = history;

  const swipeTopCard = (kind: SwipeKind): void => {
    if (topCard) {
      swipe.mutate({ profile: topCard, kind });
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
          {topCard ? <PhotoPrefetcher cards={cards} /> : <EmptyDeck refetchCards={refetchCards} />}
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
      </>
    )
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
