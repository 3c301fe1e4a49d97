import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { layoutStyles, Row } from '../../ui/layout.tsx';
import type { DatePlanProps } from './date-plan-props.ts';
import { useAddToCalendar, useOpenCalendarFile, useShareDate } from './use-date-export.ts';
import { useCancelDate } from './use-date-plan-mutations.ts';

export function UpcomingDateActions({
  datePlan,
  partner,
  chosenSlot,
}: DatePlanProps & { chosenSlot: string }): ReactElement {
  const addToCalendar = useAddToCalendar(datePlan);
  const openCalendarFile = useOpenCalendarFile(datePlan.id);
  const shareDate = useShareDate(datePlan, partner.name);
  const cancelDate = useCancelDate(datePlan, partner.name);
  return (
    <>
      <Button
        label="Add to calendar"
        icon={CalendarPlus}
        variant="tonal"
        isCompact
        isLoading={addToCalendar.isPending}
        onPress={() => addToCalendar.mutate(chosenSlot)}
      />
      <Button
        label="Share with a friend"
        icon={Share2}
        variant="outlined"
        isCompact
        onPress={() => shareDate.mutate(chosenSlot)}
      />
      <Row justify="space-around" style={layoutStyles.wrap}>
        <Button
          label="Calendar file"
          variant="text"
          isCompact
          isDisabled={openCalendarFile.isPending}
          onPress={openCalendarFile.mutate}
        />
        <Button
          label="Cancel date"
          variant="text"
          isCompact
          isDisabled={cancelDate.isPending}
          onPress={cancelDate.mutate}
        />
      </Row>
    </>
  );
}
