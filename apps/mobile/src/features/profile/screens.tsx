import type { ReactElement } from 'react';

export function renderProfileScreens(): ReactElement {
  return <></>;
}
