import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

interface EntryCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  accessory: ReactNode;
}

/** One device or hidden contact in its list. */
export function EntryCard({ icon, title, description, accessory }: EntryCardProps): ReactElement {
  return (
    <Card>
      <Row gap={12}>
        <Icon icon={icon} color="textMuted" />
        <Column accessible style={layoutStyles.fill}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        </Column>
        {accessory}
      </Row>
    </Card>
  );
}
