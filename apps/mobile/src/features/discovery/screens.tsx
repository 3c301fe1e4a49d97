import type { ReactElement } from 'react';

export function renderDiscoveryScreens(): ReactElement {
  return <></>;
}
