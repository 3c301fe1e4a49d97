import type { ReactNode } from 'react';

export function ProfileSummary(): ReactNode {
  return null;
}
