import { GAME_DESCRIPTIONS, GAME_KINDS, GAME_LABELS } from '@overlap/domain';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/root-stack.ts';
import { ListRow, ListSection } from '../../../ui/list-row.tsx';
import { QueryContent } from '../../../ui/query-content.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { GAME_ICONS } from '../game-icons.ts';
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
  return (
    <Screen>
      <Text variant="heading">What shall we play?</Text>
      <ListSection>
        {GAME_KINDS.map((kind) => (
          <ListRow
            key={kind}
            label={GAME_LABELS[kind]}
            description={GAME_DESCRIPTIONS[kind]}
            icon={GAME_ICONS[kind]}
            onPress={() => navigation.setParams({ gameKind: kind })}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
