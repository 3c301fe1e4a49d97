import { MAX_PURGE_DELAY_DAY_COUNT, PURGE_DELAY_DAY_COUNT } from '@overlap/domain';
import { useMutation } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { Button } from '../../ui/button.tsx';
import { ExplanationCard, type Explanation } from '../../ui/explanation-card.tsx';
import { ListRow, ListSection } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useDeleteAccount } from './use-delete-account.ts';

const EXPLANATIONS: Explanation[] = [
  {
    icon: EyeOff,
    title: 'Hidden at once',
    description:
      "Your profile disappears, your matches and dates end, and every device is signed out. This can't be undone.",
  },
  {
    icon: CalendarClock,
    title: `Erased after ${PURGE_DELAY_DAY_COUNT} days`,
    description: `Until then, people you talked to can still report a problem. An open report can extend this to ${MAX_PURGE_DELAY_DAY_COUNT} days at most.`,
  },
  {
    icon: CreditCard,
    title: 'A subscription continues',
    description:
      "If you pay for Premium, you'll be charged until you cancel it in the store where you bought it.",
  },
];

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { paymentProvider } = useServices();
  const { isPremium } = useCurrentUser();
  const deleteAccount = useDeleteAccount();
  const cancelSubscription = useMutation({
    mutationFn: () => paymentProvider.cancelSubscription(),
  });

  return (
    <Screen
      footer={
        <Button
          label="Delete my account"
          isLoading={deleteAccount.isPending}
          onPress={deleteAccount.mutate}
        />
      }
    >
      <ExplanationCard explanations={EXPLANATIONS} />
      <ListSection title="Before you go">
        {isPremium && <ListRow label="Cancel subscription" onPress={cancelSubscription.mutate} />}
        <ListRow label="Download my data" onPress={() => navigation.navigate('ExportData')} />
      </ListSection>
    </Screen>
  );
}
