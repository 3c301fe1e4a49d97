import type { ReactNode } from 'react';

export function DiscoverySwitch(): ReactNode {
  return null;
}
