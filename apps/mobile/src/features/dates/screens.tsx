import type { ReactElement } from 'react';

export function renderDateScreens(): ReactElement {
  return <></>;
}
