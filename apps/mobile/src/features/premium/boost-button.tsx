import type { ReactNode } from 'react';

export function BoostButton(): ReactNode {
  return null;
}
