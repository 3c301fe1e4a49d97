import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { ListRow, ListSection } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { IncognitoSwitch } from '../profile/incognito-switch.tsx';
import { AppLockSwitch } from './app-lock/app-lock-switch.tsx';
import { IdentifierRows } from './identifiers/identifier-rows.tsx';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen>
      <ListSection title="Who can find you">
        <IncognitoSwitch />
        <ListRow
          label="Hide from people I know"
          description="By their phone number or email."
          onPress={() => navigation.navigate('HiddenContacts')}
        />
      </ListSection>
      <ListSection title="Your devices">
        <AppLockSwitch />
        <ListRow
          label="Signed-in devices"
          description="Sign out a phone you lost or don't know."
          onPress={() => navigation.navigate('Devices')}
        />
      </ListSection>
      <ListSection title="How you sign in">
        <IdentifierRows />
      </ListSection>
    </Screen>
  );
}
