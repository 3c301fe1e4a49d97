import type { ReactNode } from 'react';

export function DatesScreen(): ReactNode {
  return null;
}
