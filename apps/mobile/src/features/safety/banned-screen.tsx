import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { ApiSchemas } from '../../api/api-client.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { formatDate } from '../../ui/format-time.ts';
import { ListRow, ListSection } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { QuoteCard } from '../../ui/quote-card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useSignOut } from '../auth/use-sign-out.ts';
import { useOpenLegalPage } from '../settings/use-open-legal-page.ts';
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

function AccountActions(): ReactElement {
  const navigation = useRootNavigation();
  const openLegalPage = useOpenLegalPage();
  const signOut = useSignOut();
  return (
    <ListSection>
      <ListRow label="Contact support" icon={LifeBuoy} onPress={() => openLegalPage('support')} />
      <ListRow
        label="Download my data"
        icon={Download}
        onPress={() => navigation.navigate('ExportData')}
      />
      <ListRow label="Sign out" icon={LogOut} onPress={signOut.mutate} />
      <ListRow
        label="Delete my account and data"
        icon={Trash}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListSection>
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
