import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { useShowMenu } from '../../ui/menu.tsx';
import { useBlockMember } from '../matches/use-block-member.ts';

export function ProfileMenuButton(member: { userId: string; name: string }): ReactElement {
  const navigation = useRootNavigation();
  const showMenu = useShowMenu();
  const blockMember = useBlockMember();
  const closeIfBlocked = (isBlocked: boolean): void => {
    if (isBlocked) {
      navigation.popTo('Tabs');
    }
  };
  const items = [
    { label: 'Report', onPress: () => navigation.navigate('Report', member) },
    {
      label: 'Block',
      isDestructive: true,
      onPress: () => blockMember.mutate(member, { onSuccess: closeIfBlocked }),
    },
  ];
  return (
    <IconButton
      label="More options"
      icon={Ellipsis}
      onPress={() => showMenu({ title: member.name, items })}
    />
  );
}
