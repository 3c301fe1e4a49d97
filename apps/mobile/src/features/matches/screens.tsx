import type { ReactElement } from 'react';

export function renderMatchScreens(): ReactElement {
  return <></>;
}
