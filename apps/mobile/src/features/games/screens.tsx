import type { ReactElement } from 'react';

export function renderGameScreens(): ReactElement {
  return <></>;
}
