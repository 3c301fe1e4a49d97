import type { ReactElement } from 'react';

export function renderNotificationScreens(): ReactElement {
  return <></>;
}
