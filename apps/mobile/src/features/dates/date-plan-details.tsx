import {
  describeDatePlanStatus,
  formatDateSlot,
  listDatePlanActions,
  type DatePlanAction,
  type DatePlanPin,
} from '@overlap/domain';
import { useMutation } from '@tanstack/react-query';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Clock from 'lucide-react-native/icons/clock';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import type { DatePlanProps } from './date-plan-props.ts';
import { buildAppleMapsUrl, buildGoogleMapsUrl } from './map-url.ts';
import { FinishedDateActions, MeetingPrompt } from './meeting-prompt.tsx';
import { ProposerActions, RecipientActions } from './proposal-actions.tsx';
import { UpcomingDateActions } from './upcoming-date-actions.tsx';

type DatePlanActionProps = DatePlanProps & { actions: DatePlanAction[] };

function StatusRow({ datePlan, partner, actions }: DatePlanActionProps): ReactElement | null {
  if (actions.includes('answer_meeting_prompt')) {
    return null;
  }
  const isUpcoming = actions.includes('export_to_calendar');
  const color = isUpcoming || datePlan.state === 'met' ? 'accent' : 'textMuted';
  return (
    <Row>
      <Icon icon={CalendarHeart} size={18} color={color} />
      <Text variant="small" color={color} style={layoutStyles.shrink}>
        {isUpcoming ? 'Date confirmed' : describeDatePlanStatus(datePlan, partner.name)}
      </Text>
    </Row>
  );
}

function MapButton({ pin, place }: { pin: DatePlanPin; place: string }): ReactElement {
  const { device } = useServices();
  const url = device.platform === 'ios' ? buildAppleMapsUrl(pin, place) : buildGoogleMapsUrl(pin);
  const openMap = useMutation({ mutationFn: () => device.openUrl(url) });
  return (
    <IconButton label="Open in Maps" icon={MapPinned} color="primary" onPress={openMap.mutate} />
  );
}

function SlotRow({ slot }: { slot: string }): ReactElement {
  return (
    <Row>
      <Icon icon={Clock} size={18} color="textMuted" />
      <Text style={layoutStyles.shrink}>{formatDateSlot(slot)}</Text>
    </Row>
  );
}

function StateActions({ actions, ...props }: DatePlanActionProps): ReactElement | null {
  const { state, chosenSlot } = props.datePlan;
  if (state === 'declined' || state === 'cancelled') {
    return null;
  }
  if (chosenSlot === null) {
    return <ProposerActions {...props} />;
  }
  if (actions.includes('export_to_calendar')) {
    return <UpcomingDateActions chosenSlot={chosenSlot} {...props} />;
  }
  return (
    <>
      {actions.includes('answer_meeting_prompt') && <MeetingPrompt {...props} />}
      <FinishedDateActions {...props} />
    </>
  );
}

/** The content of a plan's card, in the chat and in the Dates tab. */
export function DatePlanDetails({
  currentTime,
  ...props
}: DatePlanProps & { currentTime: Date }): ReactElement {
  const { id, title, place, pin, slots, chosenSlot } = props.datePlan;
  const actions = listDatePlanActions(props.datePlan, currentTime);
  return (
    // Lists recycle their rows, so without the key a selection would carry over to another plan.
    <Column key={id} gap={8}>
      <StatusRow actions={actions} {...props} />
      <Row>
        <Column style={layoutStyles.fill}>
          <Text variant="subheading">{title}</Text>
          <Text variant="small" color="textMuted" selectable>
            {place}
          </Text>
        </Column>
        {pin && <MapButton pin={pin} place={place} />}
      </Row>
      {actions.includes('counter') ? (
        <RecipientActions currentTime={currentTime} {...props} />
      ) : (
        <>
          {(chosenSlot === null ? slots : [chosenSlot]).map((slot) => (
            <SlotRow key={slot} slot={slot} />
          ))}
          <StateActions actions={actions} {...props} />
        </>
      )}
    </Column>
  );
}
