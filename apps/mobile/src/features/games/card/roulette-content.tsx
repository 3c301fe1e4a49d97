import { rouletteAnswerSchema } from '@overlap/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Notice } from '../../../ui/notice.tsx';
import { Text } from '../../../ui/text.tsx';
import { RouletteAnswerField } from '../roulette-answer-field.tsx';
import { AuthoredAnswer } from './authored-answer.tsx';
import type { GameContentProps } from './game-content-props.ts';
import { TextMoveForm } from './text-move-form.tsx';

export function RouletteContent({ game, partnerName }: GameContentProps<'roulette'>): ReactElement {
  const { kind, prompt, viewerAnswer, partnerAnswer } = game;
  return (
    <>
      <Text variant="subheading">{prompt.question}</Text>
      {viewerAnswer !== null && (
        <AuthoredAnswer author="viewer" partnerName={partnerName} text={viewerAnswer} />
      )}
      {partnerAnswer !== null && (
        <AuthoredAnswer author="partner" partnerName={partnerName} text={partnerAnswer} />
      )}
      {game.nextPlayer === 'viewer' && (
        <>
          <Notice icon={Lock} message={`Answer to see what ${partnerName} said.`} />
          <TextMoveForm
            game={game}
            InputField={RouletteAnswerField}
            textSchema={rouletteAnswerSchema}
            submitLabel="Send my answer"
            buildMove={(answer) => ({ kind, answer })}
          />
        </>
      )}
    </>
  );
}
