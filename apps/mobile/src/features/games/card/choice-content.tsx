import type { ChoiceGameKind } from '@overlap/domain';
import type { ReactElement } from 'react';
import type { GameContentProps } from './game-content-props.ts';
import { GameOutcome } from './game-outcome.tsx';
import { OptionMoveForm } from './option-move-form.tsx';
import { ResultRow } from './result-row.tsx';

export function ChoiceContent({
  game,
  partnerName,
}: GameContentProps<ChoiceGameKind>): ReactElement {
  const { kind, prompt, viewerOptionIndex, partnerOptionIndex } = game;
  if (game.nextPlayer === 'viewer') {
    return (
      <OptionMoveForm
        game={game}
        options={prompt.options}
        submitLabel="Send my pick"
        buildMove={(optionIndex) => ({ kind, optionIndex })}
      />
    );
  }
  const isSameOption = viewerOptionIndex === partnerOptionIndex;
  const getTag = (index: number): string | undefined => {
    if (index === viewerOptionIndex) {
      return isSameOption ? 'Both of you' : 'You';
    }
    return index === partnerOptionIndex ? partnerName : undefined;
  };
  return (
    <>
      {prompt.options.map((option, index) => (
        <ResultRow
          key={option}
          text={option}
          tag={getTag(index)}
          isHighlighted={index === viewerOptionIndex}
        />
      ))}
      {game.state === 'done' && (
        <GameOutcome
          isSuccess={isSameOption}
          message={isSameOption ? 'You picked the same!' : 'Different picks. Ask why!'}
        />
      )}
    </>
  );
}
