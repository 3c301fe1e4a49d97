import type { ReactElement } from 'react';

export function renderJournalScreens(): ReactElement {
  return <></>;
}
