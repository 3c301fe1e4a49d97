import type { DatePlanView } from './date-plan-view.ts';

/** Each option defaults to the device's setting. */
interface SlotFormatOptions {
  locale?: string;
  timeZone?: string;
}

/** Formats an ISO instant, such as "Sat, Jan 9, 11:00 AM". A weekday alone would be ambiguous. */
export function formatDateSlot(slot: string, options: SlotFormatOptions = {}): string {
  return new Intl.DateTimeFormat(options.locale, {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZone: options.timeZone,
  }).format(new Date(slot));
}

/** Returns one line for a list row, with times in the device's locale and time zone. */
export function describeDatePlanStatus(view: DatePlanView, partnerName: string): string {
  switch (view.state) {
    case 'proposed':
      return view.isProposer ? 'You suggested a date' : `${partnerName} suggests a date`;
    case 'countered':
      return view.isProposer ? 'You suggested new times' : `${partnerName} suggests new times`;
    case 'confirmed':
      return describeConfirmedStatus(view, partnerName);
    case 'declined':
      return view.isProposer ? `${partnerName} declined this date` : 'You declined this date';
    case 'cancelled':
      return 'This date was cancelled';
    case 'met':
      return `You and ${partnerName} met`;
    case 'not_met':
      return view.viewerMeetingAnswer === false ? "You didn't meet" : 'Meeting not confirmed';
  }
}

function describeConfirmedStatus(view: DatePlanView, partnerName: string): string {
  if (view.chosenSlot !== null && !view.isMeetingPromptOpen) {
    const slotLabel = formatDateSlot(view.chosenSlot);
    return view.isProposer ? `Picked ${slotLabel}` : `You picked ${slotLabel}`;
  }
  return view.viewerMeetingAnswer === null
    ? `Did you meet ${partnerName}?`
    : `Waiting for ${partnerName} to confirm you met`;
}
