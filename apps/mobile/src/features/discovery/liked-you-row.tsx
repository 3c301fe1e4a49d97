import type { ReactNode } from 'react';

export function LikedYouRow(): ReactNode {
  return null;
}
