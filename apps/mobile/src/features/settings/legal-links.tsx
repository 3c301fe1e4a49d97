import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { useOpenLegalPage } from './use-open-legal-page.ts';

/** Render it in a wrapping row. */
export function LegalLinks(): ReactElement {
  const openLegalPage = useOpenLegalPage();
  return (
    <>
      <Button variant="text" isCompact label="Terms" onPress={() => openLegalPage('terms')} />
      <Button
        variant="text"
        isCompact
        label="Privacy Policy"
        onPress={() => openLegalPage('privacy')}
      />
    </>
  );
}
