import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../../navigation/root-stack.ts';
import type { Confirmation } from '../../../platform/dialogs.ts';
import { useServices } from '../../../platform/services.ts';
import { Card } from '../../../ui/card.tsx';
import { ListRow, SwitchRow } from '../../../ui/list-row.tsx';
import { Text } from '../../../ui/text.tsx';
import { useFormField } from '../../../ui/use-form-field.ts';

const OPT_IN_CONFIRMATION: Confirmation = {
  title: 'Who could see this goal',
  message:
    "Anyone who also chooses social protection and turns this on will see this goal beside your name and photos. We can't check their reasons, and it could be someone you know.",
  confirmLabel: 'Turn on',
  cancelLabel: 'Keep it private',
};

export function SocialProtectionCard(): ReactElement {
  const navigation = useRootNavigation();
  const { dialogs } = useServices();
  const optIn = useFormField<boolean>('isSocialProtectionDiscoverable');

  const changeOptIn = async (isEnabled: boolean): Promise<void> => {
    optIn.setValue(isEnabled && (await dialogs.requestConfirmation(OPT_IN_CONFIRMATION)));
  };

  return (
    <Card>
      <Text variant="small">
        {optIn.value
          ? "Everyone who also turned this on can see this goal. If it's your only goal, you'll see and be seen by only them."
          : 'This goal stays private. It plays no part in Discover or your scores, and only a match who also chose it can see it. Anyone can choose it, so take your time before you trust someone.'}
      </Text>
      <SwitchRow
        label="Let others with this goal find me"
        description="With this off, you need a second goal."
        value={optIn.value}
        onValueChange={(isEnabled) => void changeOptIn(isEnabled)}
      />
      <ListRow
        label="Privacy and safety"
        description="Go incognito, hide from people you know, or lock the app"
        icon={LockKeyhole}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Card>
  );
}
