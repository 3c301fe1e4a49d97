import type { ReactNode } from 'react';

export function TrustBadge(_props: { trustScore: number }): ReactNode {
  return null;
}
