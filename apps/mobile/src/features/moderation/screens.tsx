import type { ReactElement } from 'react';

export function renderModerationScreens(): ReactElement {
  return <></>;
}
