import { GAME_LABELS } from '@overlap/domain';
import type { ReactElement } from 'react';
import { RootStack } from '../../navigation/root-stack.ts';
import { SHEET_OPTIONS } from '../../navigation/stack-options.tsx';
import { GameSheetScreen } from './sheet/game-sheet-screen.tsx';

export function renderGameScreens(): ReactElement {
  return (
    <RootStack.Screen
      name="GameSheet"
      component={GameSheetScreen}
      options={({ route: { params } }) => ({
        ...SHEET_OPTIONS,
        title: params.gameKind ? GAME_LABELS[params.gameKind] : 'Games',
      })}
    />
  );
}
