import type { ReactNode } from 'react';

export function VisibilityNotice(): ReactNode {
  return null;
}
