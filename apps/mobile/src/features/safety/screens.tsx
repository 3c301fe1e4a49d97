import type { ReactElement } from 'react';

export function renderSafetyScreens(): ReactElement {
  return <></>;
}
