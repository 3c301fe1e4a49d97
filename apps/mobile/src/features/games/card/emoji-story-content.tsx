import { EMOJI_STORY_TURN_COUNT, emojiTurnSchema } from '@overlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmojiField } from '../emoji-field.tsx';
import { AuthoredAnswer } from './authored-answer.tsx';
import type { GameContentProps } from './game-content-props.ts';
import { GameOutcome } from './game-outcome.tsx';
import { TextMoveForm } from './text-move-form.tsx';

export function EmojiStoryContent({
  game,
  partnerName,
}: GameContentProps<'emoji_story'>): ReactElement {
  const turnIndex = game.turns.length;
  const isLastTurn = turnIndex === EMOJI_STORY_TURN_COUNT - 1;
  return (
    <>
      {game.turns.map(({ author, emoji }, index) => (
        <AuthoredAnswer
          key={index}
          author={author}
          partnerName={partnerName}
          text={emoji}
          textStyle={styles.emoji}
        />
      ))}
      {game.nextPlayer === 'viewer' && (
        <TextMoveForm
          key={turnIndex}
          game={game}
          InputField={EmojiField}
          textSchema={emojiTurnSchema}
          submitLabel={isLastTurn ? 'Finish the story' : 'Add to the story'}
          buildMove={(emoji) => ({ kind: game.kind, turnIndex, emoji })}
        />
      )}
      {game.state === 'done' && <GameOutcome isSuccess message="The end. So, what happened?" />}
    </>
  );
}

const styles = StyleSheet.create({ emoji: { fontSize: 28, lineHeight: 36 } });
