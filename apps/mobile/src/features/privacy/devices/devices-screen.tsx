import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { formatDate } from '../../../ui/format-time.ts';
import { IconButton } from '../../../ui/icon-button.tsx';
import { PaginatedList } from '../../../ui/paginated-list.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { EntryCard } from '../entry-card.tsx';
import { useDeviceSessions, useRevokeSession, type DeviceSession } from './use-device-sessions.ts';

export function DevicesScreen(): ReactElement {
  const revokeSession = useRevokeSession();

  const renderSession = (session: DeviceSession): ReactElement => {
    const deviceName = session.deviceName || 'Unknown device';
    const usageText = session.isCurrent
      ? 'This phone'
      : `Last used ${formatDate(session.lastUsedAt)}`;
    return (
      <EntryCard
        icon={Smartphone}
        title={deviceName}
        description={`${usageText}\nSigned in ${formatDate(session.createdAt)}`}
        accessory={
          !session.isCurrent && (
            <IconButton
              label={`Sign out ${deviceName}`}
              icon={LogOut}
              color="primary"
              isDisabled={revokeSession.isPending}
              onPress={() => revokeSession.mutate({ sessionId: session.id, deviceName })}
            />
          )
        }
      />
    );
  };

  return (
    <Screen isScrollable={false}>
      <PaginatedList
        query={useDeviceSessions()}
        renderItem={renderSession}
        getItemKey={(session) => session.id}
        emptyState={<EmptyState icon={Smartphone} title="No signed-in devices" />}
      />
    </Screen>
  );
}
