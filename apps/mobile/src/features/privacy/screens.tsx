import type { ReactElement } from 'react';

export function renderPrivacyScreens(): ReactElement {
  return <></>;
}
