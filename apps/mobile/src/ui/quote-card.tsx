import type { ReactElement } from 'react';
import { Card } from './card.tsx';
import { Text } from './text.tsx';

export function QuoteCard({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Card accessible>
      <Text variant="smallStrong" color="textMuted">
        {label}
      </Text>
      <Text>{text}</Text>
    </Card>
  );
}
