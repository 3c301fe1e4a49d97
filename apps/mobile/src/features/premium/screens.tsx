import type { ReactElement } from 'react';

export function renderPremiumScreens(): ReactElement {
  return <></>;
}
