import type { ReactElement } from 'react';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { LegalLinks } from '../settings/legal-links.tsx';
import { STORE_NAMES } from './labels.ts';
import { useRestorePurchases } from './use-restore-purchases.ts';

/** The renewal terms, legal links and restore button that the stores require beside an offer. */
export function OfferTerms(): ReactElement {
  const { device } = useServices();
  const restorePurchases = useRestorePurchases();
  return (
    <Column>
      <Text variant="caption" color="textMuted" align="center">
        {`You pay through ${STORE_NAMES[device.platform]}. Your plan renews automatically unless you cancel there at least 24 hours before the period ends.`}
      </Text>
      <Row gap={0} justify="center" style={layoutStyles.wrap}>
        <LegalLinks />
        <Button
          variant="text"
          isCompact
          label="Restore purchases"
          isLoading={restorePurchases.isPending}
          onPress={restorePurchases.mutate}
        />
      </Row>
    </Column>
  );
}
