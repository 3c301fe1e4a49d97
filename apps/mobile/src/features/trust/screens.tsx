import type { ReactElement } from 'react';

export function renderTrustScreens(): ReactElement {
  return <></>;
}
