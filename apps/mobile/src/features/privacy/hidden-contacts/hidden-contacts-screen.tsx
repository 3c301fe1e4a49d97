import EyeOff from 'lucide-react-native/icons/eye-off';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/root-stack.ts';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { formatDate } from '../../../ui/format-time.ts';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { PaginatedList } from '../../../ui/paginated-list.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { EntryCard } from '../entry-card.tsx';
import {
  getContactName,
  useHiddenContacts,
  useRemoveHiddenContact,
  type HiddenContact,
} from './use-hidden-contacts.ts';

export function HiddenContactsScreen({ navigation }: ScreenProps<'HiddenContacts'>): ReactElement {
  const removeContact = useRemoveHiddenContact();

  const renderContact = (contact: HiddenContact): ReactElement => (
    <EntryCard
      icon={contact.kind === 'email' ? Mail : Phone}
      title={getContactName(contact)}
      description={contact.label ? contact.hint : `Added ${formatDate(contact.createdAt)}`}
      accessory={
        <IconButton
          label={`Stop hiding from ${getContactName(contact)}`}
          icon={X}
          color="primary"
          isDisabled={removeContact.isPending}
          onPress={() => removeContact.mutate(contact)}
        />
      }
    />
  );

  return (
    <Screen
      isScrollable={false}
      footer={
        <Button
          label="Add someone"
          icon={Plus}
          onPress={() => navigation.navigate('NewHiddenContact')}
        />
      }
    >
      <PaginatedList
        query={useHiddenContacts()}
        renderItem={renderContact}
        getItemKey={(contact) => contact.id}
        header={
          <Notice message="This covers only the numbers and emails you enter. Someone who signs in with another can still see you. Incognito covers everyone." />
        }
        emptyState={
          <EmptyState
            icon={EyeOff}
            title="No one yet"
            message="Add a relative, a colleague or an ex, and your profile is hidden from them."
          />
        }
      />
    </Screen>
  );
}
