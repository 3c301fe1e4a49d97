import type { ReactNode } from 'react';

export function BannedScreen(): ReactNode {
  return null;
}
