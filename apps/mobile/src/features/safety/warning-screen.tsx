import type { ReactNode } from 'react';

export function WarningScreen(): ReactNode {
  return null;
}
