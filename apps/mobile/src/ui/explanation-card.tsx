import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Card } from './card.tsx';
import { Icon } from './icon.tsx';
import { Column, layoutStyles, Row } from './layout.tsx';
import { Text } from './text.tsx';

export interface Explanation {
  icon: LucideIcon;
  title: string;
  description: string;
}

export function ExplanationCard({ explanations }: { explanations: Explanation[] }): ReactElement {
  return (
    <Card>
      <Column gap={16}>
        {explanations.map(({ icon, title, description }) => (
          <Row key={title} gap={12} align="flex-start">
            <Icon icon={icon} />
            <Column style={layoutStyles.fill}>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="small" color="textMuted">
                {description}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
