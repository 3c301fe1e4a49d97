import type { ReactElement } from 'react';
import { Text } from '../../../ui/text.tsx';
import type { GameContentProps } from './game-content-props.ts';
import { GameOutcome } from './game-outcome.tsx';
import { OptionMoveForm } from './option-move-form.tsx';
import { ResultRow } from './result-row.tsx';

type TwoTruthsProps = GameContentProps<'two_truths'>;

function GuessOutcome({ game, partnerName }: TwoTruthsProps): ReactElement {
  const isGuessCorrect = game.guessIndex === game.lieIndex;
  return game.isStarter ? (
    <GameOutcome
      isSuccess
      message={isGuessCorrect ? `${partnerName} guessed it!` : `You fooled ${partnerName}!`}
    />
  ) : (
    <GameOutcome
      isSuccess={isGuessCorrect}
      message={isGuessCorrect ? 'You guessed it!' : `${partnerName} fooled you!`}
    />
  );
}

export function TwoTruthsContent({ game, partnerName }: TwoTruthsProps): ReactElement {
  if (game.nextPlayer === 'viewer') {
    return (
      <>
        <Text variant="subheading">Which one is the lie?</Text>
        <OptionMoveForm
          game={game}
          options={game.statements}
          submitLabel="Send my guess"
          buildMove={(guessIndex) => ({ kind: game.kind, guessIndex })}
        />
      </>
    );
  }
  const guessTag = game.isStarter ? 'Their guess' : 'Your guess';
  const getTag = (index: number): string | undefined => {
    if (index === game.lieIndex) {
      return 'The lie';
    }
    return index === game.guessIndex ? guessTag : undefined;
  };
  return (
    <>
      {game.statements.map((statement, index) => (
        <ResultRow
          key={statement}
          text={statement}
          tag={getTag(index)}
          isHighlighted={index === game.lieIndex}
        />
      ))}
      {game.state === 'done' && <GuessOutcome game={game} partnerName={partnerName} />}
    </>
  );
}
