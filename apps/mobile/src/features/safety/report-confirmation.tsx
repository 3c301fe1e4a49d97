import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useBlockMember } from '../matches/use-block-member.ts';

interface ReportConfirmationProps {
  userId: string;
  name: string;
  isUrgent: boolean;
}

export function ReportConfirmation({
  userId,
  name,
  isUrgent,
}: ReportConfirmationProps): ReactElement {
  const navigation = useRootNavigation();
  const blockMember = useBlockMember();

  // The screen below this sheet is the blocked member's profile or chat.
  const closeIfBlocked = (isBlocked: boolean): void => {
    if (isBlocked) {
      navigation.popToTop();
    }
  };
  const footer = (
    <>
      <Button
        label={`Block ${name}`}
        isLoading={blockMember.isPending}
        onPress={() => blockMember.mutate({ userId, name }, { onSuccess: closeIfBlocked })}
      />
      <Button label="Done" variant="text" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon={ShieldCheck}
        title="Thanks for telling us"
        message={`We'll let you know when a moderator has reviewed it. You can also block ${name}, so you won't see each other again.`}
      />
      {isUrgent && (
        <Notice
          icon={Phone}
          color="primary"
          message="If anyone is in danger right now, call your local emergency number."
        />
      )}
    </Screen>
  );
}
