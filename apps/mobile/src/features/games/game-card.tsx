import { GAME_LABELS, type GameView } from '@overlap/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { ChoiceContent } from './card/choice-content.tsx';
import { EmojiStoryContent } from './card/emoji-story-content.tsx';
import type { GameContentProps } from './card/game-content-props.ts';
import { RouletteContent } from './card/roulette-content.tsx';
import { TwoTruthsContent } from './card/two-truths-content.tsx';
import { GAME_ICONS } from './game-icons.ts';

function GameContent({ game, partnerName }: GameContentProps): ReactElement {
  switch (game.kind) {
    case 'two_truths':
      return <TwoTruthsContent game={game} partnerName={partnerName} />;
    case 'this_or_that':
    case 'would_you_rather':
      return <ChoiceContent game={game} partnerName={partnerName} />;
    case 'roulette':
      return <RouletteContent game={game} partnerName={partnerName} />;
    case 'emoji_story':
      return <EmojiStoryContent game={game} partnerName={partnerName} />;
  }
}

interface GameCardProps {
  game: GameView;
  partnerName: string;
}

export function GameCard({ game, partnerName }: GameCardProps): ReactElement {
  // The message list recycles its rows: without the key, one game's input would appear in another.
  // `skipEntering` animates only a reveal that happens while the card is mounted.
  return (
    <LayoutAnimationConfig key={game.id} skipEntering>
      <Card>
        <Row>
          <Icon icon={GAME_ICONS[game.kind]} size={18} color="textMuted" />
          <Text variant="small" color="textMuted" role="heading" style={layoutStyles.fill}>
            {GAME_LABELS[game.kind]}
          </Text>
          {game.nextPlayer === 'viewer' && (
            <Text variant="smallStrong" color="primary">
              Your turn
            </Text>
          )}
        </Row>
        <GameContent game={game} partnerName={partnerName} />
        {game.nextPlayer === 'partner' && (
          <Row>
            <Icon icon={Hourglass} size={16} color="textMuted" />
            <Text
              variant="small"
              color="textMuted"
              style={layoutStyles.fill}
            >{`${partnerName}'s turn`}</Text>
          </Row>
        )}
      </Card>
    </LayoutAnimationConfig>
  );
}
