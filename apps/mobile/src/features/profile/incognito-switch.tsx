import type { ReactNode } from 'react';

export function IncognitoSwitch(): ReactNode {
  return null;
}
