import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/root-stack.ts';
import { QueryContent } from '../../../ui/query-content.tsx';
import { GamePicker } from './game-picker.tsx';
import { GameSetupForm } from './game-setup-form.tsx';
import { usePromptUsage } from './use-prompt-usage.ts';

export function GameSheetScreen({ navigation, route }: ScreenProps<'GameSheet'>): ReactElement {
  const { matchId, gameKind } = route.params;
  const promptUsageQuery = usePromptUsage(matchId);

  if (gameKind) {
    return (
      <QueryContent query={promptUsageQuery}>
        {({ useCounts }) => (
          <GameSetupForm
            key={gameKind}
            matchId={matchId}
            kind={gameKind}
            promptUseCounts={useCounts}
            onChangeGame={() => navigation.setParams({ gameKind: undefined })}
            onStarted={() => navigation.goBack()}
          />
        )}
      </QueryContent>
    );
  }
  return <GamePicker onSelect={(kind) => navigation.setParams({ gameKind: kind })} />;
}
