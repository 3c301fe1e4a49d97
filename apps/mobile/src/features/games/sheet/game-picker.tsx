import { GAME_DESCRIPTIONS, GAME_KINDS, GAME_LABELS, type GameKind } from '@overlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { IconCircle } from '../../../ui/icon-circle.tsx';
import { Column, layoutStyles } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { Touchable } from '../../../ui/touchable.tsx';
import { GAME_ICONS } from '../game-icons.ts';

export function GamePicker({ onSelect }: { onSelect: (kind: GameKind) => void }): ReactElement {
  return (
    <Screen>
      <Text variant="heading">What shall we play?</Text>
      <Column gap={8}>
        {GAME_KINDS.map((kind) => (
          <Touchable
            key={kind}
            label={GAME_LABELS[kind]}
            accessibilityHint={GAME_DESCRIPTIONS[kind]}
            onPress={() => onSelect(kind)}
          >
            <Card style={styles.card}>
              <IconCircle icon={GAME_ICONS[kind]} size={48} />
              <Column style={layoutStyles.fill}>
                <Text variant="subheading">{GAME_LABELS[kind]}</Text>
                <Text variant="small" color="textMuted">
                  {GAME_DESCRIPTIONS[kind]}
                </Text>
              </Column>
            </Card>
          </Touchable>
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
