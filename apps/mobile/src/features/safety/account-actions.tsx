import Download from 'lucide-react-native/icons/download';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { ListRow, ListSection } from '../../ui/list-row.tsx';
import { useSignOut } from '../auth/use-sign-out.ts';
import { useOpenLegalPage } from '../settings/use-open-legal-page.ts';

/** What a member can still do while a sanction locks them out. */
export function AccountActions(): ReactElement {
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
