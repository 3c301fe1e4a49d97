import type { GameMove, GameView } from '@overlap/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/button.tsx';
import { OptionList } from '../../../ui/option-list.tsx';
import { usePlayMove } from './use-play-move.ts';

interface OptionMoveFormProps {
  game: GameView;
  options: string[];
  submitLabel: string;
  buildMove: (selectedIndex: number) => GameMove;
}

/** A move is final, so a tap only selects: it could have been meant to stop a scroll. */
export function OptionMoveForm({
  game,
  options,
  submitLabel,
  buildMove,
}: OptionMoveFormProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { mutate: playMove, isPending } = usePlayMove(game);
  return (
    <>
      <OptionList
        options={options}
        selectedIndex={selectedIndex}
        onSelect={isPending ? undefined : setSelectedIndex}
      />
      <Button
        isCompact
        label={submitLabel}
        isDisabled={selectedIndex === null}
        isLoading={isPending}
        onPress={() => selectedIndex !== null && playMove(buildMove(selectedIndex))}
      />
    </>
  );
}
