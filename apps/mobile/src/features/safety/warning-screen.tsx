import CheckCheck from 'lucide-react-native/icons/check-check';
import { useEffect, type ReactElement } from 'react';
import { useCurrentUserQuery } from '../../session/use-current-user.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { formatDate } from '../../ui/format-time.ts';
import { QueryContent } from '../../ui/query-content.tsx';
import { QuoteCard } from '../../ui/quote-card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useOpenLegalPage } from '../settings/use-open-legal-page.ts';
import { AccountActions } from './account-actions.tsx';
import { useAcknowledgeWarning, useActiveSanctions } from './use-sanctions.ts';

/** The cached account still says `warned` after an acknowledgement on another phone. */
function MissingWarningState(): ReactElement {
  const { refetch, isFetching } = useCurrentUserQuery();
  useEffect(() => void refetch(), [refetch]);
  return (
    <EmptyState
      icon={CheckCheck}
      title="No warning to read"
      message="It's already been dealt with."
      action={{ label: 'Continue', isLoading: isFetching, onPress: () => void refetch() }}
    />
  );
}

export function WarningScreen(): ReactElement {
  const sanctionsQuery = useActiveSanctions();
  const acknowledgeWarning = useAcknowledgeWarning();
  const openLegalPage = useOpenLegalPage();
  const warning = sanctionsQuery.data?.warning;
  if (!warning) {
    return (
      <Screen header={null}>
        <QueryContent query={sanctionsQuery}>{() => <MissingWarningState />}</QueryContent>
        {!sanctionsQuery.isPending && <AccountActions />}
      </Screen>
    );
  }

  const footer = (
    <Button
      label="I understand"
      isLoading={acknowledgeWarning.isPending}
      onPress={() => acknowledgeWarning.mutate(warning.id)}
    />
  );
  return (
    <Screen header={null} footer={footer}>
      <Text variant="title">You've received a warning</Text>
      <Text color="textMuted">
        A moderator found something that breaks our rules. If it happens again, your account could
        be banned.
      </Text>
      <QuoteCard label={`Reason · ${formatDate(warning.createdAt)}`} text={warning.reason} />
      <Button label="Read the rules" variant="text" onPress={() => openLegalPage('terms')} />
    </Screen>
  );
}
