import { findSlotViolation, formatDateSlot } from '@overlap/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { Button } from '../../ui/button.tsx';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { Text } from '../../ui/text.tsx';
import type { DatePlanProps } from './date-plan-props.ts';
import { useAcceptDate, useCancelDate, useDeclineDate } from './use-date-plan-mutations.ts';

export function RecipientActions({
  datePlan,
  partner,
  currentTime,
}: DatePlanProps & { currentTime: Date }): ReactElement {
  const { slots } = datePlan;
  const navigation = useRootNavigation();
  const acceptDate = useAcceptDate(datePlan);
  const declineDate = useDeclineDate(datePlan, partner.name);
  const [pressedSlot, setPressedSlot] = useState<string>();
  const validSlots = slots.filter((slot) => !findSlotViolation(new Date(slot), currentTime));
  const selectedSlot = validSlots.find((slot) => slot === pressedSlot) ?? validSlots[0];
  const isPending = acceptDate.isPending || declineDate.isPending;

  return (
    <>
      {slots.map((slot) => (
        <OptionRow
          key={slot}
          label={formatDateSlot(slot)}
          description={validSlots.includes(slot) ? undefined : 'This time has passed'}
          isSelected={slot === selectedSlot}
          onPress={validSlots.includes(slot) ? () => setPressedSlot(slot) : undefined}
        />
      ))}
      <Row gap={4} style={layoutStyles.wrap}>
        {selectedSlot !== undefined && (
          <Button
            label="Accept"
            isCompact
            isLoading={acceptDate.isPending}
            isDisabled={declineDate.isPending}
            onPress={() => acceptDate.mutate(slots.indexOf(selectedSlot))}
            style={styles.acceptButton}
          />
        )}
        <Button
          label="New times"
          variant="text"
          isCompact
          isDisabled={isPending}
          onPress={() =>
            navigation.navigate('DateCounter', { datePlan, partnerName: partner.name })
          }
        />
        <Button
          label="Decline"
          variant="text"
          isCompact
          isDisabled={isPending}
          onPress={declineDate.mutate}
        />
      </Row>
    </>
  );
}

export function ProposerActions({ datePlan, partner }: DatePlanProps): ReactElement {
  const cancelDate = useCancelDate(datePlan, partner.name);
  return (
    <Row justify="space-between">
      <Text variant="small" color="textMuted" style={layoutStyles.shrink}>
        {`Waiting for ${partner.name}`}
      </Text>
      <Button
        label="Withdraw"
        variant="text"
        isCompact
        isDisabled={cancelDate.isPending}
        onPress={cancelDate.mutate}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ acceptButton: { flexGrow: 1 } });
