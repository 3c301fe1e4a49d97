import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/icon-button.tsx';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { ProfileCard } from './profile-card.tsx';
import type { DiscoveryCards } from './use-cards.ts';

/** The cached cards, read-only. */
export function OfflineCards({
  cards,
  viewer,
}: Pick<DiscoveryCards, 'cards' | 'viewer'>): ReactElement {
  const [cardIndex, setCardIndex] = useState(0);
  const card = cards[cardIndex];
  return (
    <>
      {card && <ProfileCard key={card.id} profile={card} viewer={viewer} />}
      <Row>
        <IconButton
          label="Previous profile"
          icon={ChevronLeft}
          isDisabled={cardIndex === 0}
          onPress={() => setCardIndex(cardIndex - 1)}
        />
        <Text variant="small" color="textMuted" align="center" style={layoutStyles.fill}>
          {cardIndex + 1} of {cards.length}. Reconnect to like or pass.
        </Text>
        <IconButton
          label="Next profile"
          icon={ChevronRight}
          isDisabled={cardIndex >= cards.length - 1}
          onPress={() => setCardIndex(cardIndex + 1)}
        />
      </Row>
    </>
  );
}
