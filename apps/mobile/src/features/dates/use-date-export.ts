import { buildCalendarEvent, formatDateSlot, type DatePlanView } from '@overlap/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { buildGoogleMapsUrl } from './map-url.ts';

/** The mutation takes the chosen slot. */
export function useAddToCalendar(datePlan: DatePlanView): UseMutationResult<void, Error, string> {
  const { calendar } = useServices();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn(chosenSlot) {
      const event = buildCalendarEvent(datePlan, new Date(chosenSlot));
      if ((await calendar.openEventEditor(event)) === 'saved') {
        showToast({ message: 'Added to your calendar.' });
      }
    },
    onError: () =>
      showToast({ message: "We couldn't open your calendar. Try the calendar file instead." }),
    meta: { handledErrors: 'all' },
  });
}

export function useOpenCalendarFile(datePlanId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { device } = useServices();
  return useMutation({
    async mutationFn() {
      const { url } = await readBody(
        api.GET('/v1/date-plans/{datePlanId}/calendar-link', { params: { path: { datePlanId } } }),
      );
      await device.openUrl(url);
    },
  });
}

/** The mutation takes the chosen slot. */
export function useShareDate(
  { title, place, pin }: DatePlanView,
  partnerName: string,
): UseMutationResult<void, Error, string> {
  const { device } = useServices();
  return useMutation({
    mutationFn(chosenSlot) {
      const lines = [
        `So you know where I am: I'm meeting ${partnerName}.`,
        `What: ${title}`,
        `When: ${formatDateSlot(chosenSlot)}`,
        `Where: ${place}`,
        ...(pin ? [buildGoogleMapsUrl(pin)] : []),
      ];
      return device.shareText(lines.join('\n'));
    },
  });
}
