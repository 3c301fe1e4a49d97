import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import type { ApiSchemas } from '../../api/api-client.ts';
import { formatDate } from '../../ui/format-time.ts';
import { Notice } from '../../ui/notice.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { QuoteCard } from '../../ui/quote-card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { AccountActions } from './account-actions.tsx';
import { AppealForm } from './appeal-form.tsx';
import { useActiveSanctions } from './use-sanctions.ts';

function BanDetails({ reason, createdAt, appeal }: ApiSchemas['Ban']): ReactElement {
  return (
    <>
      <QuoteCard label={`Reason · ${formatDate(createdAt)}`} text={reason} />
      {appeal?.rejectionReason === null && (
        <Notice
          icon={Hourglass}
          message="We have your appeal. A moderator's answer will appear here."
        />
      )}
      {appeal?.rejectionReason ? (
        <QuoteCard label="Your appeal was declined" text={appeal.rejectionReason} />
      ) : null}
    </>
  );
}

export function BannedScreen(): ReactElement {
  const sanctionsQuery = useActiveSanctions();
  const ban = sanctionsQuery.data?.ban;
  const explanation = (
    <>
      <Text variant="title">Your account is banned</Text>
      <Text color="textMuted">Your profile is hidden and your chats are closed.</Text>
      <QueryContent query={sanctionsQuery}>{() => ban && <BanDetails {...ban} />}</QueryContent>
    </>
  );
  if (ban && !ban.appeal) {
    return (
      <AppealForm banId={ban.id} contentAbove={explanation} contentBelow={<AccountActions />} />
    );
  }
  return (
    <Screen header={null}>
      {explanation}
      <AccountActions />
    </Screen>
  );
}
