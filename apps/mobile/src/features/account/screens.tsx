import type { ReactElement } from 'react';

export function renderAccountScreens(): ReactElement {
  return <></>;
}
