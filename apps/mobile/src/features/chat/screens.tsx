import type { ReactElement } from 'react';

export function renderChatScreens(): ReactElement {
  return <></>;
}
