import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Avatar } from '../../ui/photo-image.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';

interface PersonRowProps {
  name: string;
  description: string;
  actionLabel: string;
  onPress: () => void;
}

/** A former match or a blocked member, whose photo the viewer may no longer see. */
export function PersonRow(props: PersonRowProps): ReactElement {
  const { name, description, actionLabel, onPress } = props;
  return (
    <Row gap={12}>
      <Avatar size={48} />
      <Column style={layoutStyles.fill}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="small" color="textMuted">
          {description}
        </Text>
      </Column>
      <Touchable label={`${actionLabel} ${name}`} onPress={onPress} style={styles.action}>
        <Text variant="bodyStrong" color="primary">
          {actionLabel}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { justifyContent: 'center' },
});
